import { z } from 'zod';

import { parseJson } from '../../database/bucketCodec';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import { NEVER_SYNCED } from '../../database/repositories/syncRepository';
import { idSchema } from '../../database/schemas/page';
import { recordSchema } from '../../database/schemas/record';
import type { StoredRecord } from '../../types/records';
import { bytesToText, jsonToBytes } from '../../utils/bytes';
import { unique } from '../../utils/collections';
import { mediaIdsOf } from '../../utils/documents';
import { KEY_EPOCH } from '../../wire/limits';
import type { Change, CloudRecord } from '../../wire/values';
import { downloadFile } from './downloadFiles';
import { extendLineage } from './lineage';
import type { Session } from './Session';
import { Unreadable } from './Vault';

/** Sealed and in base64, this much stays under the server's limit for a record. */
const MAX_INLINE_BYTES = 56_000;

const contentSchema = z.object({ body: z.unknown(), text: z.string() });

const payloadSchema = z.object({
  type: z.string(),
  conflictOf: idSchema.nullable(),
  lineage: z.array(z.string()),
  /** For a long document, the id of the file that holds the content. */
  content: z.union([idSchema, contentSchema]),
});

export interface Outgoing {
  change: Change;
  /** Content too long for the record, which travels as one more file. */
  overflow: { fileId: string; bytes: Uint8Array } | null;
}

export interface Incoming extends CloudRecord {
  record: StoredRecord;
  text: string;
  lineage: string[];
}

export async function encodeRecord(session: Session, record: StoredRecord): Promise<Outgoing> {
  const { texts, crypto } = session.context;
  const { writerId } = session.link();
  const { id, type, ownerId, revision: edit, updatedAt, conflictOf, body } = record;
  const { latest, base, lineage } = session.revisions.getState().get(id) ?? NEVER_SYNCED;
  const document = documentBodyOf(record);

  const content = { body, text: (document && (await texts.read(id))) ?? '' };
  const bytes = jsonToBytes(content);
  // Named by the edit and not by its content: the name stays for a retry, and gives nothing away.
  const overflow =
    bytes.length > MAX_INLINE_BYTES
      ? { fileId: await crypto.sha256(jsonToBytes([writerId, id, edit, bytes.length])), bytes }
      : null;

  const payload: z.infer<typeof payloadSchema> = {
    type,
    conflictOf,
    lineage: extendLineage(lineage, record),
    content: overflow?.fileId ?? content,
  };
  const header = { recordId: id, revision: latest + 1, writerId, edit, updatedAt };
  const version = await session.vault.sealVersion(
    ownerId,
    { ...header, deleted: !body, epoch: KEY_EPOCH },
    jsonToBytes(payload),
  );
  const fileIds = unique(document ? mediaIdsOf(document) : []).concat(overflow?.fileId ?? []);
  return { change: { version, baseRevision: base, fileIds }, overflow };
}

function check<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new Unreadable(parsed.error);
  return parsed.data;
}

const read = <Value>(schema: z.ZodType<Value>, bytes: Uint8Array | null) =>
  check(schema, bytes && parseJson(bytesToText(bytes)));

export async function decodeRecord(session: Session, cloud: CloudRecord): Promise<Incoming> {
  const { id, ownerId, version } = cloud;
  const payload = read(payloadSchema, await session.vault.openVersion(ownerId, version));
  const { body, text } =
    typeof payload.content === 'string'
      ? read(contentSchema, await downloadFile(session, { ownerId, fileId: payload.content }))
      : payload.content;

  const record = check(recordSchema, {
    id,
    type: payload.type,
    ownerId,
    revision: version.revision,
    updatedAt: version.updatedAt,
    conflictOf: version.recordId === id ? payload.conflictOf : version.recordId,
    body,
  });
  return { ...cloud, record, text, lineage: payload.lineage };
}
