import { leaksIn } from '../../__tests__/sync/leaks';
import { expectAccessible, fileDocument, finishOnboarding, goTo } from '../support/app';
import { button } from '../support/controls';
import { inDays } from '../support/dates';
import { textPdf } from '../support/files';
import { panCard, passport } from '../support/papers';
import { expect, PHONE } from '../support/test';
import {
  addDevice,
  deleteForever,
  editFirstDocument,
  emulatorData,
  enterCode,
  expectListed,
  expectSynced,
  shown,
  startSyncing,
  storedHashes,
  syncNow,
  takeShownCode,
  test,
} from './family';

test.use({ expectedErrors: /ERR_INTERNET_DISCONNECTED|status of 403/ });

test('a second device gets the papers, and offline edits on both are both kept', async ({
  syncDevice,
}) => {
  const [desk, laptop] = await Promise.all([syncDevice(), syncDevice()]);
  await fileDocument(desk, panCard());
  expect(desk.line.sent).toEqual([]);
  await startSyncing(desk);
  await addDevice(desk, laptop);
  await expectAccessible(laptop);

  desk.line.connected = laptop.line.connected = false;
  await editFirstDocument(desk, 'Older');
  await editFirstDocument(laptop, 'Newer');
  await goTo(desk, 'Home');
  await expect(button(desk, 'Waiting to sync 1 change to send')).toBeVisible();

  desk.line.connected = laptop.line.connected = true;
  await syncNow(laptop, desk, laptop);
  await expectListed(laptop, [/Newer/, /Older.*\(conflict\)/]);

  await button(desk, /\(conflict\)/).click();
  await expect(desk.getByRole('region', { name: 'Current version' })).toContainText('DetailNewer');
  await expectAccessible(desk);
  await button(desk, 'Keep the conflict copy').click();
  await expect(desk.getByRole('heading', { name: /Older/ })).toBeVisible();
  await syncNow(desk, laptop);
  await expectListed(laptop, [/Older/]);
});

test('a lost phone: the recovery code alone brings back every page, which the server never saw', async ({
  syncDevice,
}) => {
  const secrets = ['marigolds', 'Varadarajan', 'BQRPV4821K'];
  const [lost, fresh] = await Promise.all([syncDevice(), syncDevice({ ...PHONE, onboard: false })]);
  await fileDocument(lost, panCard({ name: 'Ishaani Varadarajan', number: 'BQRPV4821K' }));
  await fileDocument(
    lost,
    textPdf('marigolds.pdf', [['Garden notes'], ['Sow the marigolds in June']]),
  );
  await startSyncing(lost);
  await button(lost, /^Get your recovery code/).click();
  const [sheet] = await Promise.all([
    lost.waitForEvent('download'),
    button(lost, 'Print or save').click(),
  ]);
  expect(sheet.suggestedFilename()).toBe('Paperkin recovery code.pdf');
  await expectAccessible(lost);
  const code = await takeShownCode(lost);

  await button(fresh, 'Recover').click();
  await enterCode(fresh, code.slice(1));
  await expect(fresh.getByText('This one has 27.')).toBeVisible();
  await enterCode(fresh, code.toLowerCase());
  await button(fresh, 'Recover library').click();
  await expectSynced(fresh);

  const hashes = await storedHashes(lost);
  expect(hashes.length).toBeGreaterThan(6);
  expect(await storedHashes(fresh)).toEqual(hashes);

  const stored = await emulatorData();
  expect(stored).toContain('/chunks/');
  const seen = [stored, ...lost.line.sent, ...fresh.line.sent].join();
  expect(leaksIn(seen, [...secrets, code.replaceAll('-', ''), '%PDF-1.'])).toEqual([]);

  await button(fresh, /^Remove .*browser$/).click();
  await button(fresh.getByRole('dialog'), 'Remove').click();
  await expect(button(fresh, /^Get your recovery code/)).toBeVisible();
  await lost.reload();
  await expect(shown(lost, 'This device is no longer in the library')).toBeVisible();

  await button(fresh, 'Back').click();
  await finishOnboarding(fresh);
  await goTo(fresh, 'Search');
  await fresh.getByRole('searchbox').fill('june');
  await expect(shown(fresh, /Sow the marigolds in June/)).toBeVisible();
});

test('a paper deleted while a device was away for 45 days stays deleted', async ({
  syncDevice,
}) => {
  const [desk, away] = await Promise.all([syncDevice(), syncDevice()]);
  await fileDocument(desk, passport());
  const id = await fileDocument(desk, panCard());
  await startSyncing(desk);
  await addDevice(desk, away);
  await away.goto('about:blank');

  await deleteForever(desk, id);
  await syncNow(desk);
  await away.clock.setSystemTime(inDays(45));
  await away.goto('/settings/sync');
  await syncNow(away, desk);

  for (const page of [desk, away]) await expectListed(page, [/^Passport/]);
  expect(await storedHashes(away)).toEqual(await storedHashes(desk));
  expect(away.line.sent.join()).toContain('securetoken.googleapis.com');
});
