import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { postSchema } from '@campus-helper/core/api/feed';
import { z } from 'zod';
import type { ProviderContext } from '../providers/provider-context';
import { xIdSchema } from './x-schemas';

const userSchema = z.object({
  id: xIdSchema,
  /** Lowercase, because X ignores the case of a username. */
  username: z.string(),
  avatarUrl: postSchema.shape.avatarUrl,
  lookedUpAtMs: z.number(),
  /** The newest post that has been paid for; null before the first one. */
  sinceId: xIdSchema.nullable(),
});

const storedPostSchema = postSchema
  .pick({ text: true, links: true, createdAt: true, imageUrl: true, imageAlt: true })
  .extend({ id: xIdSchema, userId: xIdSchema });

const stateSchema = z.object({
  users: z.array(userSchema),
  posts: z.array(storedPostSchema),
  /** The start of the last poll that read a timeline. */
  fetchedAtMs: z.int().nullable(),
  /** The time of the last check for deleted posts. */
  recheckedAtMs: z.int().nullable(),
});

export type StoredUser = z.infer<typeof userSchema>;
/** Everything that X has billed for, kept so that a restart does not pay for it again. */
export type XState = z.infer<typeof stateSchema>;

/** A missing or damaged file gives an empty state, because everything in it can be read from X again. */
export async function readXState(path: string, logger: ProviderContext['logger']): Promise<XState> {
  try {
    return stateSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    const isMissing = error instanceof Error && 'code' in error && error.code === 'ENOENT';
    if (!isMissing) logger.warn({ err: error }, `${path} is damaged or unreadable; posts will be read from X again`);
    return { users: [], posts: [], fetchedAtMs: null, recheckedAtMs: null };
  }
}

/** Replaces the file atomically, and creates its directory when needed. */
export async function writeXState(path: string, state: XState): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(state), { flush: true });
  await rename(temporaryPath, path);
}
