/** Stores a record as sync does when another member of the family added it. */
export async function addTheirRecord(core, type, body, id = core.crypto.newId()) {
  const header = { id, type, ownerId: 'other-member', revision: 1, updatedAt: 0, conflictOf: null };
  await core.database.write((transaction) =>
    core.records.replace(transaction, id, { ...header, body: { createdAt: 0, ...body } }),
  );
  return id;
}

export const addTheirPerson = (core, displayName) =>
  addTheirRecord(core, 'person', { displayName, nameVariants: [] });
