import { createLockService } from '../../src/services/locks/lockService';
import { addDocument, addPerson } from '../support/records';
import { openTestCore, settle, testPlatform } from '../support/testCore';

function phone() {
  const device = {
    isOwner: true,
    isShielded: false,
    needsFallback: false,
    enrol: async () => (device.isOwner ? 'screen-lock' : null),
    verify: async () => device.isOwner,
    setShielded: async (isShielded) => void (device.isShielded = isShielded),
  };
  return device;
}
const browser = () => ({ ...phone(), needsFallback: true, enrol: async () => null });

async function launch(authenticator, platform = testPlatform()) {
  const core = await openTestCore(platform);
  const locks = await createLockService(core, authenticator);
  const asked = async () => (await settle(), locks.request.getState());
  function leaveFor(ms) {
    platform.lifecycle.become('background');
    platform.clock.advance(ms);
    platform.lifecycle.become('active');
  }
  async function choosePin(pin) {
    await (await asked()).answer({ pin });
    const { request, answer } = await asked();
    await answer('continue');
    return request.code;
  }
  return { core, locks, platform, asked, leaveFor, choosePin };
}

test('the app locks at launch and after 60 seconds away, not before', async () => {
  const device = phone();
  const { locks, platform, leaveFor } = await launch(device);
  locks.keepShielded();
  await locks.setAppLock(true);
  expect(device.isShielded).toBe(true);

  leaveFor(59_999);
  expect(locks.state.getState().isAppLocked).toBe(false);
  leaveFor(60_000);
  expect(locks.state.getState().isAppLocked).toBe(true);
  expect((await launch(device, platform)).locks.state.getState().isAppLocked).toBe(true);
});

test('nothing opens or changes without authentication', async () => {
  const device = phone();
  const { core, locks, leaveFor } = await launch(device);
  const personId = await addPerson(core, 'Asha Rao');
  await addDocument(core, { personId });
  const person = () => core.library.visible.getState().person(personId);
  const shownCount = () => core.library.visible.getState().documents.length;
  await locks.setPersonLock(person(), true);

  device.isOwner = false;
  await locks.openDrawers(person());
  await locks.setPersonLock(person(), false);
  expect([shownCount(), await locks.confirmOwner('Back up')]).toEqual([0, false]);

  device.isOwner = true;
  await locks.openDrawers(person());
  expect(shownCount()).toBe(1);
  leaveFor(-1000);
  expect(shownCount()).toBe(0);
});

test('damaged settings leave the app locked', async () => {
  const { locks, platform } = await launch(phone());
  await locks.setAppLock(true);
  platform.storage.values.set('settings/0', '1\n["value",{');
  expect((await launch(phone(), platform)).locks.state.getState().isAppLocked).toBe(true);
});

test('wrong PINs slow the next try, across a restart too', async () => {
  const first = await launch(browser());
  await Promise.all([first.locks.setAppLock(true), first.choosePin('4826')]);
  first.locks.confirmOwner('Back up');
  for (const pin of ['1111', '2222', '3333']) {
    await expect((await first.asked()).answer({ pin })).rejects.toThrow('not the PIN');
  }

  const { locks, platform, asked } = await launch(browser(), first.platform);
  const unlocking = locks.unlockApp();
  await expect((await asked()).answer({ pin: '4826' })).rejects.toThrow('Wait 15 seconds');
  platform.clock.advance(15_000);
  await (await asked()).answer({ pin: '4826' });
  await unlocking;
  expect(locks.state.getState().isAppLocked).toBe(false);
});

test('the reset code replaces a forgotten PIN, once', async () => {
  const { locks, asked, choosePin } = await launch(browser());
  const [, code] = await Promise.all([locks.setAppLock(true), choosePin('4826')]);
  const confirming = locks.confirmOwner('Back up');
  await (await asked()).answer({ resetCode: code.toLowerCase().replaceAll('-', ' ') });
  await choosePin('9075');
  expect(await confirming).toBe(true);

  locks.confirmOwner('Back up');
  await expect((await asked()).answer({ resetCode: code })).rejects.toThrow('not the reset code');
});
