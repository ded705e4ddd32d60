import type { Post } from '@campus-helper/core/api/feed';
import { parseHttpUrl } from './http-url';
import { buildLinkedText, type LinkTarget } from './linked-text';
import type { XEntities, XMedia, XPost } from './x-schemas';

export const X_SITE_URL = 'https://x.com';

/** The high bits of a post's ID count the milliseconds since this time. */
const ID_EPOCH_MS = 1_288_834_974_657;
const ID_TIMESTAMP_SHIFT = 22n;

// Entities are found by their text, because their indices count code points in text that may or may not be escaped.
const TOKEN_PATTERN = /https?:\/\/t\.co\/\w+|(?<!\w)@\w+|(?<![\p{L}\p{N}_])#[\p{L}\p{M}\p{N}_]+/gu;
const CHARACTERS_BY_ENTITY: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

/** The fields of a post that do not depend on its account. */
export type XPostContent = Pick<Post, 'id' | 'text' | 'links' | 'createdAt' | 'imageUrl' | 'imageAlt'>;

export function convertXPost(post: XPost, includedMedia: XMedia[]): XPostContent {
  const { text, entities } = post.note_post ?? post.note_tweet ?? post;
  const media = includedMedia.find(({ media_key }) => media_key === post.attachments?.media_keys?.[0]);
  const mediaImageUrl = parseHttpUrl(media?.url ?? media?.preview_image_url);
  const linkImageUrl = parseHttpUrl(entities.urls.find(({ images }) => images?.length)?.images?.[0]?.url);

  // X hides the link to a photo that it shows. The link to a video stays, because the app shows only its preview.
  const showsPhoto = media?.type === 'photo' && mediaImageUrl !== null;
  const photoLink = showsPhoto ? entities.urls.find(({ media_key }) => media_key === media.media_key)?.url : undefined;
  const visibleText = photoLink ? text.replaceAll(photoLink, '').trim() : text;

  return {
    id: post.id,
    ...buildLinkedText(decodeEntities(visibleText), TOKEN_PATTERN, (token) => resolveToken(token, entities)),
    createdAt: new Date(post.created_at ?? getIdTimeMs(post.id)).toISOString(),
    imageUrl: mediaImageUrl ?? linkImageUrl,
    imageAlt: (mediaImageUrl && media?.alt_text) || null,
  };
}

/** An edit creates a post with a new ID. Returns the IDs of all the versions of `post` but the latest. */
export function listReplacedIds(post: XPost): string[] {
  const versionIds = post.edit_history_post_ids ?? post.edit_history_tweet_ids ?? [];
  return versionIds.slice(0, -1);
}

function resolveToken(token: string, entities: XEntities): LinkTarget | null {
  const name = token.slice(1);
  if (token.startsWith('#')) {
    const isHashtag = entities.hashtags.some(({ tag }) => tag === name);
    return isHashtag ? { label: token, url: `${X_SITE_URL}/hashtag/${encodeURIComponent(name)}` } : null;
  }
  if (token.startsWith('@')) {
    const isMention = entities.mentions.some(({ username }) => username.toLowerCase() === name.toLowerCase());
    return isMention ? { label: token, url: `${X_SITE_URL}/${name}` } : null;
  }
  // X's display rules require the display_url as the label, and the t.co URL as the target.
  return { label: entities.urls.find(({ url }) => url === token)?.display_url || token, url: token };
}

/** X escapes only these three characters. */
function decodeEntities(text: string): string {
  return text.replace(/&(?:amp|lt|gt);/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity);
}

function getIdTimeMs(id: string): number {
  return Number(BigInt(id) >> ID_TIMESTAMP_SHIFT) + ID_EPOCH_MS;
}
