import { isBackupDue } from '../../src/utils/backupSchedule';
import { addScan } from '../export/papers';
import { DAY } from '../support/testCore';
import { openDevice, treeOf } from './device';

test.each([
  ['daily', '2027-01-31', false],
  ['daily', '2027-02-01', true],
  ['weekly', '2027-02-06', false],
  ['weekly', '2027-02-07', true],
  ['monthly', '2027-02-27', false],
  ['monthly', '2027-02-28', true],
  ['monthly', '2026-06-01', true],
  ['manual', '2030-01-01', false],
  ['off', '2030-01-01', false],
])(
  'after one late on 31 January 2027, a %s backup on %s is due: %s',
  (backupFrequency, today, due) => {
    expect(
      isBackupDue({ backupFrequency, lastBackupAt: new Date(2027, 0, 31, 23).getTime() }, today),
    ).toBe(due);
  },
);

describe('with a daily backup and a new document', () => {
  let device, core, folder;
  beforeEach(async () => {
    device = await openDevice();
    ({ core, folder } = device);
    await device.start();
    await addScan(core);
  });

  const fallDue = () => core.settings.update({ lastBackupAt: core.clock.now() - DAY });

  test('a launch runs it only when it is due', async () => {
    await (await openDevice(folder, device.platform)).idle();
    expect(treeOf(folder)).toHaveLength(0);

    await fallDue();
    await (await openDevice(folder, device.platform)).idle();
    expect(treeOf(folder)).toHaveLength(1);
  });

  test('an app left open runs it the next day', async () => {
    core.clock.advance(DAY);
    await device.idle();
    expect(treeOf(folder)).toHaveLength(1);
  });

  test('the system can run it in the background, until it is set to manual', async () => {
    await fallDue();
    await device.backupFolders.backgroundWork();
    expect(treeOf(folder)).toHaveLength(1);

    await device.backup.setFrequency('manual');
    expect(device.backupFolders.backgroundWork).toBeNull();
  });

  test('lapsed access is reported, and one tap renews it', async () => {
    device.backupFolders.lapsed = true;
    core.clock.advance(DAY);
    expect((await device.idle()).problem.kind).toBe('lapsed');

    expect(await device.backup.backUpNow()).toBe(true);
    expect(treeOf(folder)).toHaveLength(1);
  });
});
