import { addDocument, addPerson } from '../support/records';
import { openTestCore } from '../support/testCore';

/** A document in Meera's drawer, and the copy that lost to it in Arjun's. */
async function openConflict() {
  const core = await openTestCore();
  const [meera, arjun] = [await addPerson(core, 'Meera'), await addPerson(core, 'Arjun')];
  const winnerId = await addDocument(core, { personId: meera });
  const winner = core.records.getState().get(winnerId);
  const copy = {
    ...winner,
    id: 'copy',
    conflictOf: winnerId,
    body: { ...winner.body, personId: arjun },
  };
  await core.database.write((transaction) => core.records.replace(transaction, copy.id, copy));
  const shownCopy = () => core.library.visible.getState().document(copy.id);
  return { core, meera, arjun, shownCopy };
}

test('a conflict copy is hidden with the document that it lost to', async () => {
  const { core, meera, shownCopy } = await openConflict();
  expect(shownCopy()).toMatchObject({ locked: false });

  await core.settings.update({ lockedPersonIds: [meera] });
  expect(shownCopy()).toBeUndefined();

  core.library.revealed.setState({ personIds: [meera] });
  expect(shownCopy()).toMatchObject({ locked: true });
});

test('a conflict copy between two locked drawers shows only when both are open', async () => {
  const { core, meera, arjun, shownCopy } = await openConflict();
  await core.settings.update({ lockedPersonIds: [meera, arjun] });

  const isShownWith = (personIds) => {
    core.library.revealed.setState({ personIds });
    return shownCopy() !== undefined;
  };
  expect([[meera], [arjun], [meera, arjun]].map(isShownWith)).toEqual([false, false, true]);
});
