import { sum } from '../../utils/collections';
import type { NumberFormat } from '../kinds/kind';
import { squashed } from '../letters';
import { asDigit, asLetter, withoutDouble } from '../lookalikes';

const MOST_REPAIRS = 2;
const VERHOEFF_STEP = [1, 5, 7, 6, 2, 8, 3, 0, 9, 4];

/** Multiplication in the dihedral group of order 10, on which Verhoeff's check is built. */
function dihedral(a: number, b: number): number {
  const turn = (a < 5 ? a + b : a - b + 10) % 5;
  return a < 5 === b < 5 ? turn : turn + 5;
}

function verhoeff(digits: string): boolean {
  const permuted = [...digits].reverse().map((digit, place) => {
    let value = Number(digit);
    for (let step = 0; step < place % 8; step++) value = VERHOEFF_STEP[value] ?? 0;
    return value;
  });
  return permuted.reduce(dihedral, 0) === 0;
}

/** Luhn's check in any base: 10 for cards, 36 for a GSTIN. */
const luhn = (base: number) => (characters: string) => {
  const addends = [...characters].reverse().map((character, place) => {
    const product = parseInt(character, base) * (1 + (place % 2));
    return Math.floor(product / base) + (product % base);
  });
  return sum(addends) % base === 0;
};

const CHECKS = { verhoeff, luhn: luhn(10), gstin: luhn(36) };

/** Fits characters to a mask, swapping lookalikes such as O and 0 where the mask calls for it. */
export function fitMask(printed: string, mask: string): { value: string; repairs: number } | null {
  const isTooLong = squashed(printed).length > squashed(mask).length;
  const characters = [...(isTooLong ? withoutDouble(squashed(printed)) : squashed(printed))];
  if (characters.length !== squashed(mask).length) return null;
  let repairs = Number(isTooLong);
  const value = mask.replace(/[A9X]/g, (slot) => {
    const character = characters.shift() ?? '';
    if (slot === 'X' || /\d/.test(character) === (slot === '9')) return character;
    repairs += 1;
    const swapped = slot === '9' ? asDigit(character) : asLetter(character);
    return swapped === character ? '?' : swapped;
  });
  return value.includes('?') || repairs > MOST_REPAIRS ? null : { value, repairs };
}

/** A check digit settles the doubt either way. With none, a repair raises it. */
export function fitFormat(printed: string, { mask, check }: NumberFormat) {
  const fit = fitMask(printed, mask);
  if (!fit) return null;
  if (check) return { value: fit.value, doubtful: !CHECKS[check](squashed(fit.value)) };
  return fit.repairs > 0 ? { value: fit.value, doubtful: true } : { value: fit.value };
}
