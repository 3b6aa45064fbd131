import { bestTitle, rankKinds } from './evidence';
import type { Kind, Wording } from './kinds/kind';
import { UNKNOWN_KIND } from './kinds/other';
import type { Reading } from './layout/findings';
import { cellOf, isInParagraph, type Paper } from './layout/paper';
import { calmCapitals } from './letters';
import { ADVERTISES } from './lexicon/labels';
import type { MachineZone } from './machineZone';
import { mentions, says } from './wording';

const LEAST_TO_NAME = { record: 4, other: 6.5 };
const LEAST_TO_BE_SURE = 8;
const CLEAR_LEAD = 1.5;

/** Titles of papers that share a known kind's words and are not one. */
const LOOKALIKES =
  '(?:application|proposal|claim|request|enrolment|admission|nomination|consent) form|application for|' +
  'quotation|quote$|estimate$|brochure|prospectus|check list|renewal (?:notice|reminder|invitation)|' +
  'appointment (?:confirmation|receipt|slip)|admit card|hall ticket$|boarding pass|e ticket|itinerary|' +
  '(?:death|bonafide|domicile|income|caste|share) certificate|certificate of death|documents required|' +
  'how to|^(?:notice|circular|menu|affidavit|curriculum vitae|resume|purchase order)$|power of attorney|' +
  'last will|(?:rent|donation) receipt|(?:library|gift|loyalty) card|(?:price|rate) (?:list|card)|minutes of';

const NUMBER_OR_DATE = /\d{4}|\d[/.-]\w+[/.-]\d|[a-z,]\d{3}|\d\.\d\d/;

/** A record has numbers and dates of its own. A letter or leaflet that only mentions one has not. */
const isRecord = ({ cells, plain }: Paper) =>
  says(plain, 'hereby|certify|certified|certifies|hereinafter') ||
  cells.filter((cell) => NUMBER_OR_DATE.test(cell.plain)).length >= 2;

function printedTitle(paper: Paper, wording: Wording, leastWeight: number): Reading | null {
  const title = bestTitle(paper, wording);
  const cell = title && title.weight >= leastWeight ? cellOf(paper, title) : undefined;
  if (!cell || cell.words.length > 7 || /[:?!]/.test(cell.text)) return null;
  return { start: cell.start, end: cell.end, value: calmCapitals(cell.text), doubtful: true };
}

export interface Classification {
  kind: Kind;
  /** The kind's label, or for an unknown kind the printed title. */
  docType: Reading | null;
}

export function classify(paper: Paper, zone: MachineZone | null): Classification {
  const [best, rival] = rankKinds(paper, zone);
  const lookalike = printedTitle(paper, LOOKALIKES, 6);
  const ownTitle = best && printedTitle(paper, `^(?:${best.kind.evidence.titles})$`, 6);
  const isLookalike = lookalike && !(ownTitle && ownTitle.start < lookalike.start);
  // A form or notice quotes the expiry of the paper that it is about.
  if (isLookalike) return { kind: { ...UNKNOWN_KIND, expiry: null }, docType: lookalike };
  const isLeaflet =
    mentions(paper.plain, ADVERTISES).length > 1 && !says(paper.plain, '[a-z]+ #\\W+[a-z/-]*\\d+');
  const least = LEAST_TO_NAME[isRecord(paper) ? 'record' : 'other'] * (isLeaflet ? 4 : 1);
  if (!best?.cited || best.support < least) {
    return {
      kind: UNKNOWN_KIND,
      docType: isLeaflet ? null : printedTitle(paper, UNKNOWN_KIND.evidence.titles, 5),
    };
  }
  const doubtful = best.score < LEAST_TO_BE_SURE || best.score - (rival?.score ?? 0) < CLEAR_LEAD;
  const { start, end } = best.cited;
  return { kind: best.kind, docType: { start, end, value: best.kind.label, doubtful } };
}
