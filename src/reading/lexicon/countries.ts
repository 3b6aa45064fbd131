import { states } from 'mrz';

import type { Wording } from '../kinds/kind';
import { foldAccents } from '../letters';
import { isFormWord } from './formWords';

const SHORT_NAMES: Record<string, string> = {
  ARE: 'UAE',
  GBR: 'United Kingdom',
  KOR: 'South Korea',
  PRK: 'North Korea',
  RUS: 'Russia',
  USA: 'United States',
};

/** What countries call themselves on their own papers. */
const OWN_NAMES: Record<string, Wording> = {
  AUS: 'australian government',
  AUT: 'osterreich',
  BEL: 'belgie|belgique|belgien',
  BRA: 'brasil',
  CHE: 'schweiz|schweizerische|suisse|svizzera|swiss confederation',
  CHN: 'chinese visa',
  CZE: 'ceska republika|czech republic',
  D: 'deutschland',
  DNK: 'danmark',
  ESP: 'espana',
  EST: 'eesti',
  FIN: 'suomi',
  FRA: 'republique francaise',
  GBR: 'great britain|^uk',
  GRC: 'hellenic republic|hellas',
  HRV: 'hrvatska',
  HUN: 'magyarorszag',
  IND: 'indian union',
  IRL: 'eire',
  ITA: 'repubblica italiana|italia',
  LTU: 'lietuvos|lietuva',
  LUX: 'letzebuerg',
  LVA: 'latvijas|latvija',
  MEX: 'estados unidos mexicanos',
  NLD: 'nederlanden|nederland|^nl',
  NOR: 'norge|noreg',
  POL: 'polska',
  PRT: 'republica portuguesa',
  SVK: 'slovenska republika|slovak republic',
  SVN: 'slovenija',
  SWE: 'sverige',
  TUR: 'turkiye|turkey',
  USA: 'usa',
};

const isCountry = (code: string) => !/^(?:X|UN|EUE|GB[^R])/.test(code);

/** Every state that issues travel papers, by the code in its machine-readable lines. */
export const COUNTRIES = Object.entries<string>(states)
  .filter(([code]) => isCountry(code))
  .map(([code, official]) => {
    const common = official.replace(/ \(.*|,.*/, '');
    const name = SHORT_NAMES[code] ?? common;
    const loneCode = code.length === 3 && !isFormWord(code.toLowerCase()) && `^${code}$`;
    const printed = [code === 'PRK' ? name : common, name, OWN_NAMES[code], loneCode].filter(
      Boolean,
    );
    return { code, name, wording: foldAccents(printed.join('|')).toLowerCase() };
  });
