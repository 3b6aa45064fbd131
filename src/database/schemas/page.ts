import { z } from 'zod';

import { FILE_FORMATS, PAGE_FILTERS, type PageRecipe, type PageText } from '../../types/page';
import type { Page, Rendering, SourceFile } from '../../types/records';

/** Ids become file names, and arrive from backups and other devices too. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/);

const point = z.object({ x: z.number(), y: z.number() });
const size = z.object({ width: z.number(), height: z.number() });
const quarterTurn = z.literal([0, 90, 180, 270]);

const recipe = z.object({
  crop: z.tuple([point, point, point, point]).nullable(),
  rotation: quarterTurn,
  filter: z.enum(PAGE_FILTERS),
}) satisfies z.ZodType<PageRecipe>;

export const renderingSchema = size.extend({
  imageId: idSchema,
  thumbnailId: idSchema,
  byteSize: z.number(),
  fingerprint: z.string(),
}) satisfies z.ZodType<Rendering>;

export const pageSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  sourceIndex: z.int(),
  recipe,
  framedByUser: z.boolean(),
  wordsId: idSchema.nullable(),
  rendering: renderingSchema,
}) satisfies z.ZodType<Page>;

export const sourceFileSchema = z.object({
  mediaId: idSchema,
  name: z.string(),
  format: z.enum(FILE_FORMATS),
  byteSize: z.number(),
  sha256: z.string(),
  pageCount: z.int(),
  lock: z.enum(['none', 'owner', 'user']),
  unlockedId: idSchema.nullable(),
}) satisfies z.ZodType<SourceFile>;

export const pageTextSchema = size.extend({
  words: z.array(
    z.object({ text: z.string(), box: point.extend(size.shape), confidence: z.number() }),
  ),
  source: z.enum(['pdf', 'ocr']),
  turn: quarterTurn,
  skew: z.number().optional(),
}) satisfies z.ZodType<PageText>;
