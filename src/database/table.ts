import type { z } from 'zod';

/** Rows by id, spread over a fixed number of storage keys. */
export interface Table<Row> {
  name: string;
  schema: z.ZodType<Row>;
  /**
   * One key for each row loads too slowly, and one key for all makes every save rewrite the
   * table. Part of the stored format: changing it needs a migration.
   */
  bucketCount: number;
}

export type Rows<Row> = ReadonlyMap<string, Row>;

export const bucketKeyAt = (table: Table<unknown>, index: number) => `${table.name}/${index}`;

export function bucketKeyOf(table: Table<unknown>, id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return bucketKeyAt(table, hash % table.bucketCount);
}
