import { Database } from '../database/Database';
import { openDraftRepository } from '../database/repositories/draftRepository';
import { openMemberRepository } from '../database/repositories/memberRepository';
import { openRecordRepository } from '../database/repositories/recordRepository';
import { openSettingsRepository } from '../database/repositories/settingsRepository';
import { createTextRepository } from '../database/repositories/textRepository';
import type { CorePlatform } from '../platform/Platform';
import { createLibraryStores } from './library/libraryStores';
import { createProblems } from './problems';
import { followToday } from './today';

/** What every service stands on: the open database, its repositories and the library's views. */
export type Core = Awaited<ReturnType<typeof openCore>>;

export async function openCore(platform: CorePlatform) {
  const { storage, tabs, media, engine, clock, crypto, lifecycle, region } = platform;
  const database = new Database(storage, tabs);
  const problems = createProblems();
  tabs.onChange(() => problems.watch(database.refresh()));

  const texts = createTextRepository(database);
  const member = await openMemberRepository(database, crypto.newId());
  const settings = await openSettingsRepository(database);
  const drafts = await openDraftRepository(database);
  const records = await openRecordRepository({ database, member, texts, drafts, clock });

  return {
    ...{ tabs, media, engine, clock, crypto, lifecycle, region },
    ...{ database, member, settings, records, texts, drafts },
    library: createLibraryStores(records, member, settings),
    today: followToday(clock, lifecycle),
    problems,
  };
}
