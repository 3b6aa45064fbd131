import { sum } from '../utils/collections';
import type { Evidence, Kind, Wording } from './kinds/kind';
import { KNOWN_KINDS } from './kinds/knownKinds';
import { rowOf } from './layout/neighbours';
import { type Cell, cellOf, isInParagraph, type Paper, plainOf } from './layout/paper';
import { ADVERTISES, LEGAL_FORM } from './lexicon/labels';
import type { MachineZone } from './machineZone';
import { mentions, type Run, says } from './wording';

const WEIGHTS = { heading: 3, topic: 0.5, proof: 2.5, sign: 1.25, against: 3, machineZone: 7 };
/** What any number of signs adds up to at most, so that pages of small print cannot outvote a title. */
const MOST_FROM_SIGNS = 12;

const SPEAKS = 'is|are|was|were|will|has|have|we|you|please|did|if|must|may not|shall';

const isAdvert = ({ plain }: Cell) => says(plain, ADVERTISES);

function isHeading(cell: Cell): boolean {
  const speaks = says(cell.plain, SPEAKS) && (cell.size < 1.2 || cell.text.endsWith('?'));
  const isList = /,.*,.* (?:or|and) /.test(cell.plain) && cell.size < 1.2;
  return (
    cell.words.length <= 16 &&
    !speaks &&
    !isList &&
    !(isInParagraph(cell) && /^[a-z]|\.$/.test(cell.text))
  );
}

/** From 1 for a mention in a sentence to 7 for a large heading at the top of the first page. */
function titleWeight(paper: Paper, run: Run): number {
  const cell = cellOf(paper, run);
  if (!cell || isAdvert(cell)) return 0;
  // "Sale deed executed on ..." has its title in its opening words.
  if (!isHeading(cell))
    return cell.row < 3 && run.start - cell.start < 6 && !cell.runsFrom ? WEIGHTS.heading : 1;
  const after = paper.plain.slice(run.end, cell.end);
  const isLarge = cell.size >= 1.2;
  const isInTable = !isLarge && rowOf(paper, cell).length > 1 && cell.rowOnPage > 2;
  const isField =
    says(after, '^ (?:#|date|details|expiry|type|country|[a-z]?\\d{6}.*,)') ||
    /\d{5}\W*$/.test(paper.plain.slice(cell.start, run.start));
  if (isField && !isLarge) return 1.5;
  if (says(after, `^ (?:${LEGAL_FORM})`) || isInTable) return 2;
  const fillsCell = run.end - run.start > 0.5 * cell.plain.length;
  const weight =
    WEIGHTS.heading + 2 * Number(cell.rowOnPage < 7) + Number(isLarge) + Number(fillsCell);
  return cell.page === 0 ? weight : 0.75 * weight;
}

export function bestTitle(paper: Paper, titles: Wording) {
  return mentions(paper.plain, titles)
    .map((run) => ({ ...run, weight: titleWeight(paper, run) }))
    .sort((a, b) => b.weight - a.weight)[0];
}

/** Each way that a wording is printed: 1 on a paper's face, less in small print or on later pages. */
function waysPrinted(paper: Paper, wording: Wording, inProse: number): Map<string, number> {
  const ways = new Map<string, number>(says(paper.otherScripts, wording) ? [['', 1]] : []);
  for (const run of mentions(paper.plain, wording)) {
    const cell = cellOf(paper, run);
    const way = plainOf(paper, run).replace(/\d/g, '0').replace(/\W|s$/g, '');
    if (!cell || ways.get(way) === 1 || isAdvert(cell)) continue;
    const weight = (isInParagraph(cell) ? inProse : 1) * (cell.page > 1 ? 0.6 : 1);
    ways.set(way, Math.max(weight, ways.get(way) ?? 0));
  }
  return ways;
}

function presence(paper: Paper, wordings: readonly Wording[], inProse: number): number {
  const strongest = wordings.map((wording) =>
    [...waysPrinted(paper, wording, inProse).values()].sort((a, b) => b - a),
  );
  return sum(strongest.map(([first = 0, second = 0]) => first + 0.3 * second));
}

const fromSigns = (weights: number[]) =>
  MOST_FROM_SIGNS * (1 - Math.exp((-WEIGHTS.sign * sum(weights)) / MOST_FROM_SIGNS));

const signWording = ({ signs }: Evidence) => `(?:${signs.trim().split(/,\s+/).join('|')})s?`;

export interface RankedKind {
  kind: Kind;
  /** For choosing between kinds. */
  score: number;
  /** For telling it from no kind at all, so words that kinds share count in full. */
  support: number;
  /** Where the paper best shows it. */
  cited: Run | undefined;
}

/** Every kind that the paper could be, the likeliest first. */
export function rankKinds(paper: Paper, zone: MachineZone | null): RankedKind[] {
  const hasSmallPrint = paper.cells.filter(isInParagraph).length > 6;
  const signsByKind = KNOWN_KINDS.map(({ evidence }) =>
    waysPrinted(paper, signWording(evidence), evidence.isProse ? 0.9 : hasSmallPrint ? 0.5 : 0.75),
  );
  // A word that many kinds share says little for any one of them.
  const rarity = (way: string) => signsByKind.filter((signs) => signs.has(way)).length ** -0.4;

  const firstPage = {
    ...paper,
    plain: paper.plain.slice(0, paper.cells.find(({ page }) => page > 0)?.start),
  };

  const rank = (kind: Kind, index: number): RankedKind[] => {
    const { titles, topic, proofs = [], against = [], needs = [], machineCodes } = kind.evidence;
    if (!needs.every((wording) => says(paper.plain, wording))) return [];
    const title = bestTitle(paper, titles);
    const subject = topic ? bestTitle(firstPage, topic) : undefined;
    const ownZone = zone && machineCodes?.includes(zone.code) ? zone : undefined;
    const signs = [...(signsByKind[index] ?? [])];
    const base =
      Math.max(title?.weight ?? 0, WEIGHTS.topic * (subject?.weight ?? 0)) +
      WEIGHTS.proof * presence(paper, proofs, 0.9) -
      WEIGHTS.against * presence(firstPage, against, 0.3) +
      (ownZone ? WEIGHTS.machineZone : 0);
    const score = base + fromSigns(signs.map(([way, weight]) => weight * rarity(way)));
    const support = base + fromSigns(signs.map(([, weight]) => weight));
    return [
      {
        kind,
        score,
        support,
        cited: title ?? ownZone ?? mentions(paper.plain, signWording(kind.evidence))[0],
      },
    ];
  };
  return KNOWN_KINDS.flatMap(rank).sort((a, b) => b.score - a.score);
}
