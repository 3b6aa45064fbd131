import type { Evidence, Kind, Wording } from './kinds/kind';
import { KNOWN_KINDS } from './kinds/knownKinds';
import { UNKNOWN_KIND } from './kinds/other';
import type { Reading } from './layout/findings';
import { rowOf } from './layout/neighbours';
import { type Cell, cellsOf, type Paper } from './layout/paper';
import { calmCapitals } from './letters';
import { LEGAL_FORM } from './lexicon/labels';
import type { MachineZone } from './machineZone';
import { mentions, type Run, says } from './wording';

const WEIGHTS = { heading: 3, proof: 2.5, sign: 1, against: 3, machineZone: 7 };
const MOST_FROM_SIGNS = 6;
const LEAST_TO_NAME = 5.5;
const LEAST_TO_BE_SURE = 8;
const CLEAR_LEAD = 1.5;

const SPEAKS = 'is|are|was|were|will|has|have|we|you|please|did|if|must|may not|shall';
/** Papers about a kind of document that are not one. */
const LOOKALIKES =
  '(?:application|proposal|claim|request|enrolment|admission) form|application for|quotation|quote|' +
  'brochure|prospectus|check list|renewal (?:notice|reminder|invitation)|appointment (?:confirmation|receipt)|' +
  'admit card|hall ticket(?! #)|boarding pass|(?:death|bonafide|domicile|income|caste) certificate|documents required|how to apply';

const isHeading = (cell: Cell) =>
  cell.words.length <= 16 &&
  !says(cell.plain, SPEAKS) &&
  !(cell.isProse && /^[a-z]|\.$/.test(cell.text));

function titleWeight(paper: Paper, run: Run): number {
  const [cell] = cellsOf(paper, run);
  if (!cell || !isHeading(cell)) return 1;
  const after = paper.plain.slice(run.end, cell.end);
  if (says(after, `^ (?:#|date|${LEGAL_FORM})`) && cell.size < 1.25) return 1.5;
  if (says(after, `^ (?:${LEGAL_FORM})`)) return 2;
  const isAtTop = cell.rowOnPage < 7;
  const isLarge = cell.size >= 1.2;
  if (!isLarge && rowOf(paper, cell).length > 1 && cell.rowOnPage > 2) return 2;
  const fillsCell = run.end - run.start > 0.5 * cell.plain.length;
  const weight = WEIGHTS.heading + 2 * Number(isAtTop) + Number(isLarge) + Number(fillsCell);
  return cell.page === 0 ? weight : 0.75 * weight;
}

function bestTitle(paper: Paper, titles: Wording) {
  return mentions(paper.plain, titles)
    .map((run) => ({ ...run, weight: titleWeight(paper, run) }))
    .sort((a, b) => b.weight - a.weight)[0];
}

/** 1 for wording on a paper's face, and less for wording in its small print or later pages. */
function presence(paper: Paper, wording: Wording, inProse: number): number {
  if (says(paper.otherScripts, wording)) return 1;
  return mentions(paper.plain, wording).reduce((most, run) => {
    const [cell] = cellsOf(paper, run);
    return Math.max(most, (cell?.isProse ? inProse : 1) * (cell && cell.page > 1 ? 0.7 : 1));
  }, 0);
}

function weigh(paper: Paper, evidence: Evidence, zone: MachineZone | null) {
  const { titles, proofs = [], signs, against = [], needs, machineCodes } = evidence;
  const sum = (wordings: readonly Wording[], inProse: number) =>
    wordings.reduce((total, wording) => total + presence(paper, wording, inProse), 0);
  if (needs && !says(paper.plain, needs)) return { score: 0, cited: undefined };
  const title = bestTitle(paper, titles);
  const hasOwnZone = zone !== null && Boolean(machineCodes?.includes(zone.code));
  const score =
    (title?.weight ?? 0) +
    WEIGHTS.proof * sum(proofs, 0.9) +
    Math.min(MOST_FROM_SIGNS, WEIGHTS.sign * sum(signs, 0.6)) -
    WEIGHTS.against * sum(against, 0.3) +
    WEIGHTS.machineZone * Number(hasOwnZone);
  const cited =
    title ?? (hasOwnZone ? zone : mentions(paper.plain, [...proofs, ...signs].join('|'))[0]);
  return { score, cited };
}

function printedTitle(paper: Paper, wording: Wording, leastWeight: number): Reading | null {
  const title = bestTitle(paper, wording);
  const [cell] = title && title.weight >= leastWeight ? cellsOf(paper, title) : [];
  if (!cell || cell.words.length > 7 || /[:?!]/.test(cell.text)) return null;
  return { start: cell.start, end: cell.end, value: calmCapitals(cell.text), doubtful: true };
}

export function rankKinds(paper: Paper, zone: MachineZone | null) {
  return KNOWN_KINDS.map((kind) => ({ kind, ...weigh(paper, kind.evidence, zone) })).sort(
    (a, b) => b.score - a.score,
  );
}

/** The kind with the most evidence, and where the paper says so. */
export function classify(
  paper: Paper,
  zone: MachineZone | null,
): { kind: Kind; docType: Reading | null } {
  const lookalike = printedTitle(paper, LOOKALIKES, 6);
  const [best, rival] = rankKinds(paper, zone);
  if (lookalike || !best?.cited || best.score < LEAST_TO_NAME) {
    return {
      kind: UNKNOWN_KIND,
      docType: lookalike ?? printedTitle(paper, UNKNOWN_KIND.evidence.titles, 5),
    };
  }
  const doubtful = best.score < LEAST_TO_BE_SURE || best.score - (rival?.score ?? 0) < CLEAR_LEAD;
  const { start, end } = best.cited;
  return { kind: best.kind, docType: { start, end, value: best.kind.label, doubtful } };
}
