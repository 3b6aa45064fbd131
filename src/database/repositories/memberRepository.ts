import { z } from 'zod';

import type { Database } from '../Database';
import { idSchema } from '../schemas/page';
import { openValueRepository, type ValueRepository } from './valueRepository';

export type MemberRepository = ValueRepository<{ memberId: string }>;

/** Who owns what this device adds. The id is made at the first launch, with no sign-in. */
export async function openMemberRepository(
  database: Database,
  idIfNew: string,
): Promise<MemberRepository> {
  const member = await openValueRepository(database, {
    name: 'member',
    schema: z.object({ memberId: idSchema }),
    initial: { memberId: idIfNew },
  });
  if (member.getState().memberId === idIfNew) await member.update({});
  return member;
}
