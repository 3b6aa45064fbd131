import type { KeyValueStore } from '../platform/KeyValueStore';
import { range } from '../utils/collections';

// Android cannot read back a value of about 2 MB, and a character can take three bytes.
const MAX_PART_LENGTH = 300_000;
const PART_COUNT_HEADER = /^(\d{1,4})\n/;

/** Text of any length, stored under `key`, `key+1`, `key+2` and so on. */
export interface LongValue {
  text: string;
  partCount: number;
}

const partKey = (key: string, index: number) => (index === 0 ? key : `${key}+${index}`);

function split(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    const limit = start + MAX_PART_LENGTH;
    // Half a surrogate pair would not survive the trip to native storage.
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}

/** Parts that the value no longer needs are emptied: a removal cannot share the transaction. */
export function toEntries(key: string, text: string, formerPartCount: number) {
  const parts = split(text);
  parts[0] = `${parts.length}\n${parts[0]}`;
  const entries = range(Math.max(parts.length, formerPartCount)).map(
    (index) => [partKey(key, index), parts[index] ?? ''] as const,
  );
  return { entries, partCount: parts.length };
}

export async function readLongValues(
  storage: KeyValueStore,
  keys: string[],
): Promise<Map<string, LongValue>> {
  const firstParts = await storage.getMany(keys);
  const values = new Map<string, LongValue>();
  for (const key of keys) {
    const first = firstParts[key] ?? '';
    const partCount = Number(PART_COUNT_HEADER.exec(first)?.[1] ?? 1);
    const laterKeys = range(partCount - 1).map((index) => partKey(key, index + 1));
    const later = laterKeys.length > 0 ? await storage.getMany(laterKeys) : {};
    const parts = [first.replace(PART_COUNT_HEADER, ''), ...laterKeys.map((each) => later[each])];
    values.set(key, { text: parts.join(''), partCount });
  }
  return values;
}
