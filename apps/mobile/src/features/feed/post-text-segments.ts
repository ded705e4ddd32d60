import type { Post } from '@campus-helper/core/api/feed';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Splits a post's text at its links. The segments always join to the unmodified text. */
export function splitPostText({ text, links }: Pick<Post, 'text' | 'links'>): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, url } of links) {
    if (start < index || end <= start) continue;
    segments.push({ text: text.slice(index, start), url: null }, { text: text.slice(start, end), url });
    index = end;
  }
  segments.push({ text: text.slice(index), url: null });
  return segments.filter((segment) => segment.text !== '');
}
