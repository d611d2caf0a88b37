import * as z from 'zod';

export const diffHunkSchema = z.object({
  oldStart: z.int(),
  newStart: z.int(),
  /** Unified format without line terminators: each line starts with `+`, `-` or a space. */
  lines: z.array(z.string()),
});
export type DiffHunk = z.infer<typeof diffHunkSchema>;

export const fileDiffSchema = z.object({
  path: z.string(),
  /** Counts cover the whole file, also when `isTruncated`. */
  added: z.int(),
  removed: z.int(),
  isBinary: z.boolean(),
  /** True when `hunks` omits lines to stay within a size limit. */
  isTruncated: z.boolean(),
  hunks: z.array(diffHunkSchema),
});
export type FileDiff = z.infer<typeof fileDiffSchema>;
