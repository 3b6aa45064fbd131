import type { PageText, Word } from '../types/page';
import { centreOf } from './boxes';

const middleOf = ({ box }: Word) => centreOf(box).y;

/** A page's words from the top down, each printed row on a line of its own. Search indexes this. */
export function plainText({ words }: PageText): string {
  const rows: Word[][] = [];
  for (const word of [...words].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows[rows.length - 1];
    if (row?.[0] && shareRow(row[0], word)) row.push(word);
    else rows.push([word]);
  }
  return rows.map(rowText).join('\n');
}

const shareRow = (upper: Word, lower: Word) =>
  middleOf(lower) - middleOf(upper) <= 0.6 * Math.min(upper.box.height, lower.box.height);

const rowText = (row: Word[]) =>
  row
    .sort((a, b) => a.box.x - b.box.x)
    .map(({ text }) => text)
    .join(' ');
