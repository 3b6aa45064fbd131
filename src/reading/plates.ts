import { squashed } from './letters';

const STATE_CODES =
  'AN|AP|AR|AS|BR|CG|CH|DD|DL|DN|GA|GJ|HP|HR|JH|JK|KA|KL|LA|LD|MH|ML|MN|MP|MZ|NL|OD|OR|PB|PY|RJ|' +
  'SK|TG|TN|TR|TS|UA|UK|UP|WB';

const STATE_SERIES = new RegExp(`^(${STATE_CODES})(\\d{1,2})([A-Z]{1,3})(\\d{1,4})$`);
const INDIAN_PLATES = [
  /^(DL)(\d{1,2}[A-Z])([A-Z]{1,2})(\d{4})$/,
  STATE_SERIES,
  new RegExp(`^(${STATE_CODES})(\\d{2})(\\d{4})$`),
  /^(\d{2})(BH)(\d{4})([A-Z]{1,2})$/,
];
const BRITISH_PLATE = /^([A-Z]{2}\d{2})([A-Z]{3})$/;

/** The same for every way of writing one plate: "mh-2 ab 48" and "MH02AB0048". */
export function plateKey(text: string): string {
  const [, state, district = '', series = '', serial = ''] =
    STATE_SERIES.exec(squashed(text)) ?? [];
  if (!state) return squashed(text);
  // Delhi alone writes its districts with no leading zero.
  const office = state === 'DL' ? String(Number(district)) : district.padStart(2, '0');
  return state + office + series + serial.padStart(4, '0');
}

/** "MH 12 UX 4827", "24 BH 5173 K". A plate of no known pattern stays as it is. */
export function formatPlate(key: string): string {
  const pattern = [...INDIAN_PLATES, BRITISH_PLATE].find((plate) => plate.test(squashed(key)));
  return pattern?.exec(squashed(key))?.slice(1).join(' ') ?? key.trim().toUpperCase();
}

export const isIndianPlate = (text: string) =>
  INDIAN_PLATES.some((plate) => plate.test(squashed(text)));

/** An Indian plate, or anything short enough to be a foreign one. */
export function isPlate(text: string): boolean {
  if (/[^A-Za-z0-9\s./·–-]/.test(text)) return false;
  return isIndianPlate(text) || /^(?=.*\d)[A-Z0-9]{4,9}$/.test(squashed(text));
}
