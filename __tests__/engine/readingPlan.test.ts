import { isGarbled } from '../../src/engine/pdf/garbled';
import { planReading } from '../../src/engine/pdf/readingPlan';
import { cornersOf, WHOLE_PAGE } from '../../src/utils/boxes';
import { range } from '../../src/utils/collections';

const PROSE =
  'The company will indemnify the insured against loss or damage to the vehicle described in this schedule during the period shown below, subject to its terms';

const layer = (count, textAt = (index) => `time${index}`) =>
  range(count).map((index) => ({
    text: textAt(index),
    confidence: 1,
    quad: cornersOf({
      x: (index % 10) / 10,
      y: Math.floor(index / 10) / 50,
      width: 0.08,
      height: 0.01,
    }),
  }));
const picture = (box) => ({ quad: cornersOf(box), segments: 0 });
const LOWER_HALF = { x: 0, y: 0.5, width: 1, height: 0.5 };

it.each([
  ['no text layer', [], [], WHOLE_PAGE],
  ['a scan under a header', layer(4), [picture(WHOLE_PAGE)], WHOLE_PAGE],
  ['a scan under a watermark', layer(200, () => 'COPY'), [picture(WHOLE_PAGE)], WHOLE_PAGE],
  ['text above a picture', layer(200), [picture(LOWER_HALF)], LOWER_HALF],
  [
    'outlined letters under a header',
    layer(4),
    [{ ...picture(LOWER_HALF), segments: 5000 }],
    LOWER_HALF,
  ],
  ['a short note', layer(4), [], null],
  ['text on a backdrop', layer(200), [picture(WHOLE_PAGE)], null],
  ['text and a logo', layer(200), [picture({ x: 0.8, y: 0.8, width: 0.1, height: 0.1 })], null],
])('chooses what OCR reads of %s', (_, words, artwork, unread) => {
  expect(planReading(words, artwork).unread).toEqual(unread);
});

const shifted = (by) =>
  PROSE.replace(/\S/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + by));

it.each([
  ['glyph numbers', shifted(-29)],
  ['letters one place off', shifted(1)],
  ['accents', shifted(100)],
  ['unknown characters', PROSE.replace(/\S/g, '\ufffd')],
])('does not believe a layer of %s', (_, text) => {
  expect(isGarbled(text.split(' '))).toBe(true);
});

it.each([
  PROSE,
  'Einführung in die Geometrie und Topologie: Übungsaufgaben, Lösungen und Stichwortverzeichnis',
  'भारत सरकार आयकर विभाग स्थायी लेखा संख्या',
  'Date Narration Withdrawal Deposit Balance NEFT/HDFC0001/SALARY IMPS/SBIN4821/RENT ACH/LIC RTGS CGST SGST Opening Closing Statement',
])('believes %s', (text) => {
  expect(isGarbled(text.split(' '))).toBe(false);
});
