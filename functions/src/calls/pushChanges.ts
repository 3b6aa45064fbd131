import { isPresent, unique } from '../../../src/utils/collections';
import type { Requests } from '../../../src/wire/calls';
import { sweepUnusedFiles } from '../cleanUp';
import type { Handler } from '../Handler';
import { dropInvites, requireMember, type Standing } from '../membership';
import { planChange, PushBatch } from '../PushBatch';
import { libraryPaths, type LibraryRow } from '../store/layout';
import type { Transaction } from '../store/Store';

type Names = NonNullable<Requests['pushChanges']['names']>;

/** A device that can seal its name has the key, so the invite that brought it has done its work. */
function introduce(
  transaction: Transaction,
  { library, device }: Standing,
  names: Names,
): LibraryRow {
  return {
    ...library,
    devices: { ...library.devices, [device.id]: { ...device, name: names.device } },
    members: library.members.map((member) =>
      member.id === device.memberId ? { ...member, name: names.member ?? member.name } : member,
    ),
    invites: dropInvites(transaction, library, ({ usedBy }) => usedBy === device.id),
  };
}

export const pushChanges: Handler<'pushChanges'> = async ({ libraryId, changes, names }, call) => {
  const { store, deviceId, now, newId } = call;
  const paths = libraryPaths(libraryId);

  const outcomes = await store.transact(async (transaction) => {
    const standing = await requireMember(transaction, libraryId, deviceId);
    const ownerId = standing.device.memberId;

    const stored = await transaction.getAll(
      changes.map(({ version }) => paths.records.ref(version.recordId)),
    );
    const plans = changes.map((change, index) =>
      planChange(change, stored[index], { ownerId, now, newId }),
    );
    const fileIds = plans.flatMap((plan) => ('result' in plan ? [] : [...plan.useChanges.keys()]));
    const files = await transaction.getAll(
      unique(fileIds).map((fileId) => paths.file({ ownerId, fileId })),
    );

    const filesById = new Map(files.filter(isPresent).map((file) => [file.fileId, file]));
    const batch = new PushBatch(standing.library, filesById, now);
    const results = plans.map((plan) => ('result' in plan ? plan : batch.add(plan)));

    batch.records.forEach((record) => transaction.set(paths.records.ref(record.id), record));
    batch.changedFiles.forEach((file) => transaction.set(paths.file(file), file));
    if (names || batch.records.length > 0) {
      const library = names ? introduce(transaction, standing, names) : standing.library;
      const { cursor, usedBytes } = batch;
      transaction.set(paths.library, { ...library, cursor, usedBytes });
    }
    return results;
  });

  await sweepUnusedFiles(libraryId, call);
  return outcomes;
};
