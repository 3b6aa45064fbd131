import type { Word } from '../../types/page';
import { median } from '../../utils/numbers';

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type BoundedWord = Word & Bounds;

/** Words that run on with no wide gap: a label, a value, a heading or a line of prose. */
export interface WordGroup extends Bounds {
  words: BoundedWord[];
}

/** A gap of this many text heights parts two cells. A space is about a third of one. */
const CELL_GAP = 1.15;

/** Passports set the parts of a date far apart. */
const SPACED_DATE = /^(?:\d\d [A-Z]{3}|[A-Z/]{3,8} \d\d(?:\d\d)?)$/;

export const heightOf = ({ top, bottom }: Bounds) => bottom - top;
const middleOf = ({ top, bottom }: Bounds) => (top + bottom) / 2;

export const sharedWidth = (a: Bounds, b: Bounds) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** 1 where the shorter lies wholly beside the taller, and 0 or less on different lines. */
function levelness(a: Bounds, b: Bounds): number {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  const [short, tall] = [Math.min(heightOf(a), heightOf(b)), Math.max(heightOf(a), heightOf(b))];
  return shared / Math.max(short, tall / 2.5);
}

function withBounds(word: Word): BoundedWord {
  const { x, y, width, height } = word.box;
  return { ...word, left: x, right: x + width, top: y, bottom: y + height };
}

function fit(group: WordGroup, word: BoundedWord): number {
  const height = Math.max(heightOf(group), heightOf(word));
  const gap = word.left - group.right;
  const isOneDate = SPACED_DATE.test(`${group.words.at(-1)?.text} ${word.text}`);
  if (gap > (isOneDate ? 2 : 1) * CELL_GAP * height || gap < -height) return 0;
  const isMark = !/[\p{L}\d]/u.test(word.text);
  const isWithin = middleOf(word) > group.top && middleOf(word) < group.bottom;
  return isMark && isWithin ? 1 : levelness(group, word);
}

function groupOf(word: BoundedWord): WordGroup {
  const { left, right, top, bottom } = word;
  return { left, right, top, bottom, words: [word] };
}

function extend(group: WordGroup, word: BoundedWord) {
  group.words.push(word);
  const recent = group.words.slice(-5).filter(({ text }) => /[\p{L}\d]/u.test(text));
  const [tallest = word] = recent
    .sort((a, b) => heightOf(b) - heightOf(a))
    .slice(recent.length > 2 ? 1 : 0);
  Object.assign(group, { right: word.right, top: tallest.top, bottom: tallest.bottom });
}

/** Some PDFs make bold type by drawing a word again, a hair to the side. */
function isOverprint({ words }: WordGroup, word: BoundedWord): boolean {
  const last = words.at(-1);
  return (
    last?.text === word.text &&
    Math.hypot(word.left - last.left, word.top - last.top) < 0.15 * heightOf(word)
  );
}

function groupWords(words: BoundedWord[]): WordGroup[] {
  const groups: WordGroup[] = [];
  let open: WordGroup[] = [];
  for (const word of [...words].sort((a, b) => a.left - b.left)) {
    open = open.filter((group) => word.left - group.right < 3 * heightOf(group)).slice(-200);
    if (open.some((group) => isOverprint(group, word))) continue;
    const [best] = open
      .filter((group) => fit(group, word) > 0.55)
      .sort((a, b) => fit(b, word) - fit(a, word));
    if (best) {
      extend(best, word);
    } else {
      const group = groupOf(word);
      groups.push(group);
      open.push(group);
    }
  }
  return groups;
}

/** A long value may all but touch the next column. The cells above and below show where that starts. */
function splitAtColumns(groups: WordGroup[]): WordGroup[] {
  return groups.flatMap((group, index) => {
    const height = heightOf(group);
    const near = groups.slice(Math.max(0, index - 14), index + 15);
    const gaps = group.words.map(
      (word, at) => word.left - (group.words[at - 1]?.right ?? word.left),
    );
    const startsColumn = (word: BoundedWord, at: number) =>
      (gaps[at] ?? 0) > Math.max(0.55 * height, 1.5 * median(gaps)) &&
      near.filter(({ left }) => Math.abs(left - word.left) < 0.3 * height).length >= 2;
    const parts: WordGroup[] = [];
    group.words.forEach((word, at) => {
      const part = parts.at(-1);
      if (part && !startsColumn(word, at)) extend(part, word);
      else parts.push(groupOf(word));
    });
    return parts;
  });
}

const isSideways = ({ text, box }: Word) =>
  text.length > 2 &&
  box.height > (text.length > 4 ? 1.2 : 1.6) * box.width &&
  /[^il1I|\W]/.test(text);

/** Text that runs up the edge of a card. Each line is one cell, placed where it starts. */
function sidewaysLines(words: Word[]): WordGroup[] {
  const lines: WordGroup[] = [];
  for (const word of words
    .filter(isSideways)
    .map(withBounds)
    .sort((a, b) => b.top - a.top)) {
    const line = lines.slice(-8).find((other) => sharedWidth(other, word) > word.box.width / 2);
    if (line) line.words.push(word);
    else lines.push({ ...groupOf(word), top: word.bottom - word.box.width - 1 });
  }
  return lines;
}

/** A page's words as rows of cells, by position alone: the source's order need not be the reader's. */
export function rowsOf(words: Word[]): WordGroup[][] {
  const rows: WordGroup[][] = [];
  const byHeight = (a: Bounds, b: Bounds) => middleOf(a) - middleOf(b);
  const upright = groupWords(words.filter((word) => !isSideways(word)).map(withBounds)).sort(
    byHeight,
  );
  for (const group of [...splitAtColumns(upright), ...sidewaysLines(words)].sort(byHeight)) {
    const isBeside = (other: WordGroup) =>
      levelness(other, group) > 0.4 && sharedWidth(other, group) < heightOf(group);
    const row = rows
      .slice(-2)
      .reverse()
      .find((cells) => cells.slice(-20).every(isBeside));
    if (row) row.push(group);
    else rows.push([group]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}
