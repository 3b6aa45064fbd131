import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { BackupSource } from '../../platform/BackupFolders';
import type { Cryptography } from '../../platform/Cryptography';
import type { Paper } from '../../types/copyJobs';
import type { StoredRecord } from '../../types/records';
import { textToBytes } from '../../utils/bytes';
import { isPresent, sum, unique } from '../../utils/collections';
import { concatenate } from '../../utils/concatenate';
import { mediaIdsOf } from '../../utils/documents';
import type { Core } from '../core';
import { findFileFaults, unlessMissing } from './fileFaults';
import type { Entry, Pack } from './manifest';
import { packPath } from './sideFolder';

/** A document has three small files for each page, and folder access is slow for each file. */
const PACK_BYTES = 8_000_000;

type StorePack = (sha256: string, bytes: Uint8Array) => Promise<void>;

export const partIdsOf = (packs: Pack[]) => packs.flatMap(({ parts }) => parts.map(({ id }) => id));

export const packSize = ({ parts }: Pack) => sum(parts.map(({ size }) => size));

export function mediaIdsIn(record: StoredRecord): string[] {
  const body = documentBodyOf(record);
  return body ? unique(mediaIdsOf(body)) : [];
}

/** Whether the backup holds every file that the record names. */
export function isComplete({ record, packs }: Entry): boolean {
  const packed = new Set(partIdsOf(packs));
  return mediaIdsIn(record).every((id) => packed.has(id));
}

export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

async function readText({ texts }: Core, documentId: string) {
  const text = await texts.read(documentId);
  return text === undefined ? null : textToBytes(text);
}

/** One part of a document, from this device. `null` when it is not here. */
export const readPart = (core: Core, { record, textId }: Omit<Entry, 'packs'>, id: string) =>
  id === textId ? readText(core, record.id) : unlessMissing(core.media.get(id));

async function makePacks(core: Core, entry: Omit<Entry, 'packs'>, ids: string[], store: StorePack) {
  const packs: Pack[] = [];
  const open: { id: string; bytes: Uint8Array }[] = [];

  async function close() {
    const parts = open.splice(0);
    if (parts.length === 0) return;
    const whole = concatenate(parts.map(({ bytes }) => bytes));
    const sha256 = await core.crypto.sha256(whole);
    await store(sha256, whole);
    packs.push({ sha256, parts: parts.map(({ id, bytes }) => ({ id, size: bytes.length })) });
  }

  for (const id of ids) {
    const bytes = await readPart(core, entry, id);
    if (!bytes) continue;
    if (sum(open.map((part) => part.bytes.length)) + bytes.length > PACK_BYTES) await close();
    open.push({ id, bytes });
  }
  await close();
  return packs;
}

/** A pack with a dropped part is made anew, unless it holds the last sound copy of another part. */
async function isWorthKeeping(core: Core, pack: Pack, paper: Paper, wantedIds: Set<string>) {
  const ids = partIdsOf([pack]);
  if (ids.every((id) => wantedIds.has(id))) return true;
  const faults = await findFileFaults(core, paper, (id) => ids.includes(id));
  return faults.size > 0;
}

/** A record's entry in the manifest. Only what `earlier` does not hold is read and stored. */
async function packRecord(
  core: Core,
  record: StoredRecord,
  earlier: Entry | undefined,
  store: StorePack,
): Promise<Entry> {
  const paper = documentBodyOf(record);
  if (!paper) return { record, textId: null, packs: [] };
  const hasText = earlier?.textId && partIdsOf(earlier.packs).includes(earlier.textId);
  if (hasText && isComplete(earlier) && isSame(earlier.record, record)) return earlier;

  const text = await readText(core, record.id);
  const textId = text && `text-${await core.crypto.sha256(text)}`;
  const wantedIds = new Set([...mediaIdsIn(record), textId].filter(isPresent));
  const kept: Pack[] = [];
  for (const pack of earlier?.packs ?? []) {
    if (await isWorthKeeping(core, pack, paper, wantedIds)) kept.push(pack);
  }

  const packed = new Set(partIdsOf(kept));
  const unpacked = [...wantedIds].filter((id) => !packed.has(id));
  return {
    record,
    textId,
    packs: [...kept, ...(await makePacks(core, { record, textId }, unpacked, store))],
  };
}

/** An edit made during a backup deletes the files of the version before it, so the latest is packed. */
export async function packLatest(
  core: Core,
  record: StoredRecord,
  earlier: Entry | undefined,
  store: StorePack,
): Promise<Entry> {
  const latest = () => core.records.getState().get(record.id) ?? record;
  const entry = await packRecord(core, latest(), earlier, store);
  return isComplete(entry) || isSame(entry.record, latest())
    ? entry
    : packLatest(core, record, entry, store);
}

/** `null` when the pack is missing or fails its checksum. */
export async function readPack(source: BackupSource, crypto: Cryptography, sha256: string) {
  const bytes = await source.read(packPath(sha256));
  return bytes && (await crypto.sha256(bytes)) === sha256 ? bytes : null;
}

export function unpack({ parts }: Pack, bytes: Uint8Array): Map<string, Uint8Array> {
  let end = 0;
  return new Map(
    parts.map(({ id, size }) => {
      end += size;
      return [id, bytes.subarray(end - size, end)];
    }),
  );
}
