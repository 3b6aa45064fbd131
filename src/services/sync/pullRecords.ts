import type { Link } from '../../database/repositories/syncRepository';
import type { Family } from '../../types/sync';
import { isPresent, unique } from '../../utils/collections';
import type { Replies } from '../../wire/calls';
import { MAX_REREADS_PER_PULL } from '../../wire/limits';
import { isReplay, mergeRecord } from './mergeRecord';
import { decodeRecord, type Incoming } from './recordCodec';
import type { Session } from './Session';
import { unlessUnreadable } from './Vault';

type Page = Replies['pullChanges'];

async function openFamily({ vault }: Session, { roster, deviceId }: Page): Promise<Family> {
  const withName = async <Named extends { name: string | null }>(each: Named, subject: string) => ({
    ...each,
    name: each.name && (await unlessUnreadable(vault.openNote(subject, each.name))),
  });
  return {
    ...roster,
    members: await Promise.all(roster.members.map((each) => withName(each, `member/${each.id}`))),
    devices: await Promise.all(
      roster.devices.map((each) => withName(each, `device/${each.memberId}`)),
    ),
    deviceId,
  };
}

/** A long document's content comes down as a file, so records are opened one at a time. */
async function openRecords(session: Session, { records }: Page): Promise<Incoming[]> {
  const opened = [];
  for (const record of records) opened.push(await unlessUnreadable(decodeRecord(session, record)));
  return opened.filter(isPresent).filter((incoming) => !isReplay(session, incoming));
}

async function readContestedTexts({ context: { records, texts } }: Session, arrivals: Incoming[]) {
  const contested = arrivals.filter(
    ({ id, record }) => records.isOwn(records.getState().get(id)) && !records.isOwn(record),
  );
  const entries = contested.map(async ({ id }) => [id, await texts.read(id)] as const);
  return new Map(await Promise.all(entries));
}

/** The records and the cursor are stored together or not at all. */
async function takePage(session: Session, page: Page, rereadIds: string[]): Promise<void> {
  const arrivals = await openRecords(session, page);
  const texts = await readContestedTexts(session, arrivals);

  const readIds = new Set(arrivals.map(({ id }) => id));
  const notAsked = session.link().unreadableIds.filter((id) => !rereadIds.includes(id));
  const doubtfulIds = unique([...notAsked, ...page.records.map(({ id }) => id)]);
  const changes: Partial<Link> = {
    cursor: page.cursor,
    family: await openFamily(session, page),
    unreadableIds: doubtfulIds.filter((id) => !readIds.has(id)),
  };

  await session.write((transaction) => {
    for (const each of arrivals) mergeRecord(transaction, session, each, texts.get(each.id));
    session.context.patchLink(transaction, changes);
  });
}

/** Takes in everything since the cursor, and the named records whether they have changed or not. */
export async function pullRecords(session: Session, alsoIds: string[] = []): Promise<void> {
  const { libraryId, writerId, unreadableIds } = session.link();
  let rereadIds = unique([...alsoIds, ...unreadableIds]).slice(0, MAX_REREADS_PER_PULL);
  let page: Page;
  do {
    const { cursor } = session.link();
    page = await session.call('pullChanges', { libraryId, writerId, cursor, rereadIds });
    await takePage(session, page, rereadIds);
    rereadIds = [];
  } while (page.hasMore);
}
