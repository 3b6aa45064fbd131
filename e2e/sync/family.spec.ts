import { expectAccessible, fileDocument, goTo } from '../support/app';
import { button, field } from '../support/controls';
import { panCard, passport } from '../support/papers';
import { expect } from '../support/test';
import {
  addDevice,
  deleteForever,
  expectListed,
  expectSynced,
  openSync,
  shown,
  startSyncing,
  storedHashes,
  syncNow,
  takeShownCode,
  test,
} from './family';

test('a relative who already syncs joins with his papers, can only view hers, and leaves', async ({
  syncDevice,
}) => {
  const [meera, arjun] = await Promise.all([syncDevice(), syncDevice()]);
  const [hers] = await Promise.all([
    fileDocument(meera, panCard()),
    fileDocument(arjun, passport({ name: 'Arjun Nair' })),
  ]);
  await Promise.all([startSyncing(meera), startSyncing(arjun)]);

  await button(meera, /^Invite a family member/).click();
  await field(meera, 'Your name').fill('Meera');
  await meera.keyboard.press('Enter');
  await expect(meera.getByRole('dialog')).toContainText('Drawer locks do not travel.');
  await arjun.goto(`/join?code=${await takeShownCode(meera)}`);
  await button(arjun, 'Continue').click();
  await expect(arjun).toHaveURL('/join');
  await expect(shown(arjun, /^Meera will see all that you have added/)).toBeVisible();
  await expectAccessible(arjun);
  await field(arjun, 'Your name').fill('Arjun');
  await button(arjun, 'Join library').click();
  await expectSynced(arjun);
  await syncNow(meera, arjun);
  await expectListed(meera, [/^PAN/, /^Passport/]);
  expect(await storedHashes(meera)).toEqual(await storedHashes(arjun));

  await arjun.goto(`/documents/${hers}`);
  await expect(shown(arjun, 'Meera added this. Only they can change it.')).toBeVisible();
  await expect(button(arjun, /^(Edit|Delete)$/)).toHaveCount(0);
  await Promise.all([arjun.waitForEvent('download'), button(arjun, 'Share').click()]);

  await openSync(arjun);
  await button(arjun, 'Leave this library').click();
  await button(arjun.getByRole('dialog'), 'Leave').click();
  await expect(button(arjun, /^Start syncing/)).toBeVisible();
  await expectListed(arjun, [/^PAN/, /^Passport/]);

  await syncNow(meera);
  await button(meera, 'Keep copies').click();
  await goTo(meera, 'Library');
  await button(meera, /^Passport/).click();
  await expect(button(meera, 'Edit')).toBeVisible();
});

test('a restore with sync on makes no doubles, and brings a deleted paper back', async ({
  syncDevice,
}) => {
  const [desk, laptop] = await Promise.all([syncDevice(), syncDevice()]);
  await fileDocument(desk, passport());
  const id = await fileDocument(desk, panCard());
  await startSyncing(desk);
  await addDevice(desk, laptop);
  const hashes = await storedHashes(desk);

  await goTo(desk, 'Settings');
  await button(desk, /^Backup/).click();
  const [backup] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, /^Save as a ZIP/).click(),
  ]);
  await deleteForever(desk, id);
  await syncNow(desk, laptop);

  await goTo(laptop, 'Settings');
  await button(laptop, /^Restore/).click();
  const [chooser] = await Promise.all([
    laptop.waitForEvent('filechooser'),
    button(laptop, /^In a ZIP/).click(),
  ]);
  await chooser.setFiles(await backup.path());
  await button(laptop, 'Restore this backup').click();
  await expect(shown(laptop, '1 document restored')).toBeVisible();

  await syncNow(laptop, desk);
  for (const page of [desk, laptop]) await expectListed(page, [/^PAN/, /^Passport/]);
  expect(await storedHashes(desk)).toEqual(hashes);
});
