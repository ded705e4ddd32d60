import { z } from 'zod';

export const xIdSchema = z.string().regex(/^\d{1,19}$/);

const problemSchema = z.object({ type: z.string().optional(), resource_id: z.string().optional() });

const entitiesSchema = z.object({
  urls: z
    .array(
      z.object({
        url: z.string().optional(),
        display_url: z.string().optional(),
        media_key: z.string().optional(),
        images: z.array(z.object({ url: z.string().optional() })).optional(),
      }),
    )
    .default([]),
  hashtags: z.array(z.object({ tag: z.string() })).default([]),
  mentions: z.array(z.object({ username: z.string() })).default([]),
});

const bodySchema = z.object({ text: z.string(), entities: entitiesSchema.prefault({}) });

// X's guides name these fields after "tweet" and its OpenAPI document after "post", so both are read.
const postSchema = bodySchema.extend({
  id: xIdSchema,
  created_at: z.iso.datetime({ offset: true }).optional(),
  attachments: z.object({ media_keys: z.array(z.string()).optional() }).optional(),
  note_tweet: bodySchema.optional(),
  note_post: bodySchema.optional(),
  edit_history_tweet_ids: z.array(z.string()).optional(),
  edit_history_post_ids: z.array(z.string()).optional(),
});

const mediaSchema = z.object({
  media_key: z.string(),
  type: z.string(),
  url: z.string().optional(),
  preview_image_url: z.string().optional(),
  alt_text: z.string().optional(),
});

const userSchema = z.object({ id: xIdSchema, username: z.string(), profile_image_url: z.string().optional() });

// A partial failure is HTTP 200 with `errors`, and an empty result has no `data`.
export const timelineSchema = z.object({
  data: z.array(postSchema).default([]),
  includes: z.object({ media: z.array(mediaSchema).default([]) }).prefault({}),
  meta: z.object({ next_token: z.string().optional() }).optional(),
  errors: z.array(problemSchema).default([]),
});

export const userLookupSchema = z.object({ data: z.array(userSchema).default([]) });

export const postLookupSchema = z.object({ errors: z.array(problemSchema).default([]) });

/** Returns the last path segment of a problem's `type`, whose host varies. */
export function getProblemName(problem: unknown): string {
  return problemSchema.safeParse(problem).data?.type?.split('/').at(-1) ?? '';
}

export type XEntities = z.infer<typeof entitiesSchema>;
export type XPost = z.infer<typeof postSchema>;
export type XMedia = z.infer<typeof mediaSchema>;
export type XUser = z.infer<typeof userSchema>;
