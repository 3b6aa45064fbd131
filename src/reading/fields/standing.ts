import type { Kind } from '../kinds/kind';
import { doubted, type Reading } from '../layout/findings';
import { captionOf } from '../layout/labelled';
import { isTransaction } from '../layout/neighbours';
import { cellOf, type Paper } from '../layout/paper';
import { OTHER_BODIES } from '../lexicon/labels';
import type { MachineZone } from '../machineZone';
import { type Run, says } from '../wording';

/** What the search for an issuer goes by. The holder's name is never the issuer's. */
export interface IssuerClues {
  paper: Paper;
  kind: Kind;
  holder: Reading | null;
  zone: MachineZone | null;
}

const AN_AGENT = '(?:insurance|ins) (?:agency|agcy)';
export const STANDING = { someoneElses: -9, least: 0, sure: 2 };

const overlaps = (a: Run, b: Run | null) => b !== null && a.start < b.end && b.start < a.end;

/** How likely a name is to be the issuer's, by where it stands. */
function standing(paper: Paper, run: Run): number {
  const cell = cellOf(paper, run);
  if (!cell) return STANDING.someoneElses;
  const caption = cell.rowOnPage < 3 && run.start === cell.start ? '' : captionOf(paper, cell, run);
  const withSequel = paper.plain.slice(run.start, Math.min(cell.end, run.end + 12));
  const isOther = says(`${caption}\n${withSequel}`, OTHER_BODIES) || says(withSequel, AN_AGENT);
  if (isOther || isTransaction(paper, cell)) return STANDING.someoneElses;
  const height = cell.rowOnPage < 5 && !cell.isProse ? 3 - 0.3 * cell.rowOnPage : 0;
  const signs = says(caption, '^for $|on behalf of|(?:underwritten|issued|insured) by|insurer');
  return (
    height * (cell.page === 0 ? 1 : 0.6) +
    Math.min(1.5, Math.max(0, 2 * (cell.size - 1))) +
    2 * Number(signs)
  );
}

/** The likeliest issuer among these names. */
export function strongest<Name extends Reading>(
  { paper, holder }: IssuerClues,
  all: Name[],
  bonus: (name: Name) => number,
  least = STANDING.least,
): Reading | null {
  const names = all.filter((name) => !overlaps(name, holder) && name.value !== holder?.value);
  const counts = new Map<string, number>();
  for (const { value } of names) counts.set(value, (counts.get(value) ?? 0) + 1);
  const repeats = ({ value }: Name) => Math.min(1, ((counts.get(value) ?? 1) - 1) / 2);
  const [top] = names
    .map((name) => ({ name, score: standing(paper, name) + repeats(name) + bonus(name) }))
    .sort((a, b) => b.score - a.score || a.name.start - b.name.start || b.name.end - a.name.end);
  if (!top || top.score < least) return null;
  // OCR may read only the last line of a logo.
  const isPart = !top.name.value.includes(' ');
  const whole = names.find(({ value }) => isPart && value.endsWith(` ${top.name.value}`));
  return doubted(whole ?? top.name, top.score < STANDING.sure);
}
