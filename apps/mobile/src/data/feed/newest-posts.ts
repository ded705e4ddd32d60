import { MAX_POST_COUNT, type Post } from '@campus-helper/core/api/feed';

/** Returns the posts that the app keeps, newest first. */
export function selectNewestPosts(posts: Post[]): Post[] {
  return [...posts]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_POST_COUNT);
}
