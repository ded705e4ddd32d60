import { startMockServer, type MockResponse, type MockServer } from './mock-server';

export const X_BEARER_TOKEN = 'x-test-token';

/** Beyond Number.MAX_SAFE_INTEGER, like real IDs. */
const FIRST_POST_ID = 1_990_000_000_000_000_001n;
const PROBLEM_URL = 'https://api.x.com/2/problems';

interface MockUser {
  id: string;
  username: string;
}

interface MockPost {
  id: string;
  author_id: string;
}

export interface XMock extends MockServer {
  /** Returns the user's ID. */
  addUser(username: string): string;
  /** Returns the post's ID. `fields` are further fields of X's post object. */
  addPost(username: string, text: string, fields?: object): string;
  /** Replaces a post with one that has a new ID, as an edit on X does. */
  editPost(postId: string, text: string): void;
  deletePost(postId: string): void;
  /** The number of posts returned so far, for which X would bill. */
  getBilledPostCount(): number;
}

export async function startXMock(getNowMs = Date.now): Promise<XMock> {
  const users: MockUser[] = [];
  /** Newest first. */
  let posts: MockPost[] = [];
  let nextPostId = FIRST_POST_ID;
  let billedPostCount = 0;

  function findUser(username: string): MockUser | undefined {
    return users.find((user) => user.username.toLowerCase() === username.toLowerCase());
  }

  function lookUpUsers(usernames: string[]): MockResponse {
    if (!usernames.every((username) => /^\w{1,20}$/.test(username))) return buildProblem(400, 'invalid-request');
    const data = usernames
      .flatMap((username) => findUser(username) ?? [])
      .map((user) => ({ ...user, profile_image_url: `https://images.example/${user.id}.jpg` }));
    const errors = usernames.filter((username) => !findUser(username)).map(buildNotFoundError);
    return buildResult(data, errors);
  }

  function readTimeline(userId: string, query: URLSearchParams): MockResponse {
    const pageSize = Number(query.get('max_results'));
    if (!(pageSize >= 5 && pageSize <= 100)) return buildProblem(400, 'invalid-request');
    const sinceId = BigInt(query.get('since_id') ?? 0);
    const offset = Number(query.get('pagination_token'));
    const matches = posts.filter((post) => post.author_id === userId && BigInt(post.id) > sinceId);
    const page = matches.slice(offset, offset + pageSize);
    const nextToken = offset + pageSize < matches.length ? `${offset + pageSize}` : undefined;
    billedPostCount += page.length;
    return buildResult(page, [], { result_count: page.length, newest_id: page[0]?.id, next_token: nextToken });
  }

  function lookUpPosts(ids: string[]): MockResponse {
    if (ids.length > 100) return buildProblem(400, 'invalid-request');
    const data = posts.filter((post) => ids.includes(post.id));
    billedPostCount += data.length;
    return buildResult(data, ids.filter((id) => !data.some((post) => post.id === id)).map(buildNotFoundError));
  }

  const server = await startMockServer(({ path, query, headers }) => {
    if (headers.authorization !== `Bearer ${X_BEARER_TOKEN}`) return { status: 401, body: { title: 'Unauthorized' } };
    if (path === '/2/users/by') return lookUpUsers(query.get('usernames')?.split(',') ?? []);
    if (path === '/2/tweets') return lookUpPosts(query.get('ids')?.split(',') ?? []);
    const userId = path.match(/^\/2\/users\/(\d+)\/tweets$/)?.[1];
    return userId ? readTimeline(userId, query) : { status: 404 };
  });

  function insertPost(authorId: string | undefined, fields: object, previousIds: string[] = []): string {
    if (!authorId) throw new Error('The author of the post is unknown; call addUser first');
    const id = String(nextPostId++);
    const metadata = { created_at: new Date(getNowMs()).toISOString(), edit_history_tweet_ids: [...previousIds, id] };
    posts.unshift({ ...metadata, ...fields, id, author_id: authorId });
    return id;
  }

  function deletePost(postId: string): void {
    posts = posts.filter((post) => post.id !== postId);
  }

  return {
    ...server,
    addUser(username) {
      const id = String(100 + users.length);
      users.unshift({ id, username });
      return id;
    },
    addPost: (username, text, fields) => insertPost(findUser(username)?.id, { text, ...fields }),
    editPost(postId, text) {
      insertPost(posts.find((post) => post.id === postId)?.author_id, { text }, [postId]);
      deletePost(postId);
    },
    deletePost,
    getBilledPostCount: () => billedPostCount,
  };
}

export function buildProblem(status: number, name: string): MockResponse {
  return { status, body: { title: name, type: `${PROBLEM_URL}/${name}` } };
}

function buildNotFoundError(resourceId: string): object {
  return { title: 'Not Found Error', type: `${PROBLEM_URL}/resource-not-found`, resource_id: resourceId };
}

/** X omits `data` and `errors` when they are empty. */
function buildResult(data: object[], errors: object[], meta?: object): MockResponse {
  return { body: { ...(data.length > 0 && { data }), ...(errors.length > 0 && { errors }), meta } };
}
