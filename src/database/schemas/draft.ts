import { z } from 'zod';

import type { Draft } from '../../types/draft';
import { idSchema, pageSchema, renderingSchema, sourceFileSchema } from './page';

const choice = z.union([z.object({ id: idSchema }), z.enum(['new', 'none'])]);

const form = z.object({
  kind: z.string(),
  docType: z.string(),
  detail: z.string(),
  issuer: z.string(),
  year: z.string(),
  owner: z.string(),
  expiry: z.string(),
  idNumber: z.string(),
  policyNumber: z.string(),
  registrationNo: z.string(),
  folderId: idSchema,
  person: choice,
  vehicle: choice,
  policyId: idSchema.nullable(),
  editionId: idSchema.nullable(),
  useOriginalName: z.boolean(),
});

const purpose = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('new'),
    personId: idSchema.optional(),
    folderId: idSchema.optional(),
    vehicleId: idSchema.optional(),
  }),
  z.object({ type: z.enum(['renew', 'edit']), documentId: idSchema }),
]);

export const draftSchema: z.ZodType<Draft> = z.object({
  id: idSchema,
  createdAt: z.number(),
  purpose,
  stage: z.enum(['pages', 'review', 'inbox']),
  files: z.array(sourceFileSchema),
  pages: z.array(pageSchema.extend({ rendering: renderingSchema.nullable() })),
  edits: form.partial(),
});
