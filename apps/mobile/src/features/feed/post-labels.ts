import type { Post } from '@campus-helper/core/api/feed';
import { DAY_MS } from '@campus-helper/core/time/durations';
import { formatDate, formatIsoDate, formatTimeAgo } from '../../format/dates';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;
const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#:]+)/i;

/** Returns "28 min ago", and the date for a post that is a week old or older. */
export function formatPostTime(createdAtMs: number, nowMs: number, timeZone: string): string {
  const ageMs = nowMs - createdAtMs;
  if (ageMs < MAX_RELATIVE_AGE_MS) return formatTimeAgo(ageMs);
  return formatDate(formatIsoDate(createdAtMs, timeZone), 'MMM d, yyyy');
}

/** Returns "@handle" for a post from X, and the website's host name for an article. */
export function formatPostOrigin({ source, accountHandle, url }: Post): string {
  if (source === 'x') return formatHandle(accountHandle);
  return HOST_PATTERN.exec(url)?.[1] ?? accountHandle;
}

/** The content file may spell a handle with or without its "@". */
export function formatHandle(handle: string): string {
  return handle.startsWith('@') ? handle : `@${handle}`;
}

/** Returns the first character of the first and the last word. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
