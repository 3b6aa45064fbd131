import { type LockRepository, NO_LOCK } from '../../database/repositories/lockRepository';
import type { Authenticator } from '../../platform/Authenticator';
import { type LockAnswer, PIN_LENGTH } from '../../types/locks';
import { numberKey } from '../../utils/documents';
import { countOf } from '../../utils/format';
import type { Core } from '../core';
import type { LockDialog } from './lockDialog';
import { isSecret, newResetCode, sealSecret, waitAfter } from './secrets';

const PIN = new RegExp(`^\\d{${PIN_LENGTH.min},${PIN_LENGTH.max}}$`);

const pinOf = (answer: LockAnswer | null) =>
  answer && answer !== 'continue' && 'pin' in answer ? answer.pin : '';

function checkNewPin(answer: LockAnswer): void {
  if (!PIN.test(pinOf(answer)))
    throw new Error(`Use ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits.`);
}

/** Gives the function that makes sure of the device's owner. Its first use sets up how. */
export function createOwnerCheck(
  { crypto, clock }: Core,
  authenticator: Authenticator,
  stored: LockRepository,
  dialog: LockDialog,
) {
  async function setUp(reason: string): Promise<boolean> {
    const enrolment = await authenticator.enrol(reason);
    if (!authenticator.needsFallback) {
      await stored.update({ enrolment });
      return enrolment !== null;
    }

    const pin = enrolment ? '' : pinOf(await dialog.ask({ type: 'choosePin' }, checkNewPin));
    if (!enrolment && !pin) return false;
    const code = newResetCode(crypto);
    if (!(await dialog.ask({ type: 'keepResetCode', code }))) return false;
    await stored.update({
      ...NO_LOCK,
      enrolment,
      pin: pin ? await sealSecret(crypto, pin) : null,
      resetCode: await sealSecret(crypto, numberKey(code)),
    });
    return true;
  }

  async function checkPin(pin: string): Promise<void> {
    // Counted as wrong before it is checked, so that a reload or a second tab gains no tries.
    await stored.update(({ wrongPins, lastWrongAt }) => {
      const seconds = Math.ceil(
        (waitAfter(wrongPins) - Math.abs(clock.now() - lastWrongAt)) / 1000,
      );
      if (seconds > 0) throw new Error(`Too many wrong tries. Wait ${countOf(seconds, 'second')}.`);
      return { wrongPins: wrongPins + 1, lastWrongAt: clock.now() };
    });
    if (!(await isSecret(pin, stored.getState().pin))) throw new Error('That is not the PIN.');
    await stored.update({ wrongPins: 0 });
  }

  async function checkProof(reason: string, answer: LockAnswer): Promise<void> {
    const { enrolment, resetCode } = stored.getState();
    if (answer === 'continue') {
      const isOwner = enrolment !== null && (await authenticator.verify(reason, enrolment));
      if (!isOwner) throw new Error('This device did not confirm that it is you.');
    } else if ('pin' in answer) {
      await checkPin(answer.pin);
    } else if (!(await isSecret(numberKey(answer.resetCode), resetCode))) {
      throw new Error('That is not the reset code.');
    }
  }

  return async function checkOwner(reason: string): Promise<boolean> {
    const { enrolment, pin } = stored.getState();
    if (!enrolment && !pin) return setUp(reason);
    if (enrolment && (await authenticator.verify(reason, enrolment))) return true;
    if (!authenticator.needsFallback) return false;

    const by = pin ? 'pin' : 'device';
    const answer = await dialog.ask({ type: 'prove', reason, by }, (given) =>
      checkProof(reason, given),
    );
    if (!answer) return false;
    return answer !== 'continue' && 'resetCode' in answer ? setUp(reason) : true;
  };
}
