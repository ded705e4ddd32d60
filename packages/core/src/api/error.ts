import { z } from 'zod';

/** The body of every error response. `code` is an open set, because installed apps outlive a server release. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
