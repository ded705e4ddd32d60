import { compile } from 'html-to-text';
import { DomUtils, parseDocument } from 'htmlparser2';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const BLANK_LINES_PATTERN = /\n\s*\n/g;
/** Images narrower than this are tracking pixels or icons. */
const MIN_IMAGE_WIDTH = 100;

export interface FeedImage {
  url: string | undefined;
  alt?: string | undefined;
}

const convertMarkup = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...[...HEADINGS, 'blockquote'].map((selector) => ({ selector, format: 'paragraph' })),
    ...['img', 'figcaption', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** Keeps paragraphs and line breaks, decodes character references, and drops markup, captions and scripts. */
export function convertHtmlToText(html: string): string {
  // A blank line separates paragraphs in a description that has no markup.
  return convertMarkup(html.replace(BLANK_LINES_PATTERN, '<p>')).replace(BLANK_LINES_PATTERN, '\n\n').trim();
}

export function findHtmlImages(html: string): FeedImage[] {
  return DomUtils.getElementsByTagName('img', parseDocument(html))
    .filter(({ attribs }) => !isDecoration(attribs))
    .map(({ attribs }) => ({ url: attribs.src, alt: attribs.alt }));
}

function isDecoration(attributes: Record<string, string>): boolean {
  return Number(attributes.width) < MIN_IMAGE_WIDTH || /emoji|smiley/.test(attributes.class ?? '');
}
