import { z } from 'zod';

import { FIELD_KINDS, type RecordType, type StoredRecord } from '../../types/records';
import { idSchema, pageSchema, sourceFileSchema } from './page';

const link = idSchema.nullable();

const documentBody = z.object({
  kind: z.string(),
  docType: z.string(),
  detail: z.string(),
  issuer: z.string(),
  year: z.int().nullable(),
  personId: link,
  folderId: idSchema,
  vehicleId: link,
  policyId: link,
  editionIds: z.array(idSchema),
  originalFilename: z.string(),
  useOriginalName: z.boolean(),
  expiryDate: z.iso.date().nullable(),
  expirySource: z.enum(['ocr', 'user', 'none']),
  fields: z.array(
    z.object({ kind: z.enum(FIELD_KINDS), value: z.string(), confidence: z.number() }),
  ),
  files: z.array(sourceFileSchema),
  pages: z.array(pageSchema),
  contentHash: z.string(),
  createdAt: z.number(),
  binnedAt: z.number().nullable(),
});

const personBody = z.object({
  displayName: z.string().min(1),
  nameVariants: z.array(z.string()),
  createdAt: z.number(),
});

const folderBody = z.object({ name: z.string().min(1), createdAt: z.number() });

const vehicleBody = z.object({
  label: z.string(),
  registrationNo: z.string(),
  personId: link,
  createdAt: z.number(),
});

const aliasBody = z.object({ fromId: idSchema, toId: link });

const recordOf = <Type extends RecordType, Body extends z.ZodType>(type: Type, body: Body) =>
  z.object({
    id: idSchema,
    type: z.literal(type),
    ownerId: idSchema,
    revision: z.int(),
    updatedAt: z.number(),
    conflictOf: link,
    body: body.nullable(),
  });

export const recordSchema: z.ZodType<StoredRecord> = z.discriminatedUnion('type', [
  recordOf('document', documentBody),
  recordOf('person', personBody),
  recordOf('folder', folderBody),
  recordOf('vehicle', vehicleBody),
  recordOf('alias', aliasBody),
]);
