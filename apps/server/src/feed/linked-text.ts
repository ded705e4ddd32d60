import type { Post, PostLink } from '@campus-helper/core/api/feed';

export interface LinkTarget {
  label: string;
  url: string;
}

/** Replaces each match of the global `pattern` that `resolveLink` accepts with its label, and records its range. */
export function buildLinkedText(
  source: string,
  pattern: RegExp,
  resolveLink: (token: string) => LinkTarget | null,
): Pick<Post, 'text' | 'links'> {
  const links: PostLink[] = [];
  let text = '';
  let sourceIndex = 0;
  for (const match of source.matchAll(pattern)) {
    const target = resolveLink(match[0]);
    if (!target) continue;
    text += source.slice(sourceIndex, match.index);
    links.push({ start: text.length, end: text.length + target.label.length, url: target.url });
    text += target.label;
    sourceIndex = match.index + match[0].length;
  }
  return { text: text + source.slice(sourceIndex), links };
}
