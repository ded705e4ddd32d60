import { MAX_POST_COUNT, type Post } from '@campus-helper/core/api/feed';

/** The posts of one source, and the time at which they were read. */
export interface PostList {
  posts: Post[];
  fetchedAtMs: number;
}

/** Returns at most `MAX_POST_COUNT` posts, newest first. Of posts with the same `id`, the last one is kept. */
export function selectNewestPosts<Item extends Pick<Post, 'id' | 'createdAt'>>(posts: Item[]): Item[] {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  return [...postsById.values()]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_POST_COUNT);
}
