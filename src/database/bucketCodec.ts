import { z } from 'zod';

import type { Rows } from './table';

export interface BucketContent {
  rows: Rows<unknown>;
  /** Lines that do not parse. They are written back as they are, so that they can be mended. */
  damagedLines: string[];
}

const lineSchema = z.tuple([z.string(), z.unknown()]);

/** `undefined` for text that is not JSON, which every schema then refuses. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One `[id, row]` a line, so that damage to one row spares its neighbours. */
export function encodeBucket({ rows, damagedLines }: BucketContent): string {
  return [...[...rows].map((entry) => JSON.stringify(entry)), ...damagedLines].join('\n');
}

export function decodeBucket(text: string, rowSchema: z.ZodType): BucketContent {
  const rows = new Map<string, unknown>();
  const damagedLines: string[] = [];
  for (const line of text.split('\n').filter(Boolean)) {
    const entry = lineSchema.safeParse(parseJson(line)).data;
    const row = rowSchema.safeParse(entry?.[1]);
    if (entry && row.success) rows.set(entry[0], row.data);
    else damagedLines.push(line);
  }
  return { rows, damagedLines };
}
