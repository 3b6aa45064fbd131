import { bestTitle, rankKinds, type RankedKind } from './evidence';
import type { Kind, Wording } from './kinds/kind';
import { UNKNOWN_KIND } from './kinds/other';
import { firstOf, meaningOf, type Reading } from './layout/findings';
import { cellOf, isInParagraph, type Paper } from './layout/paper';
import { calmCapitals } from './letters';
import { ADVERTISES, LOOKALIKE_TITLES } from './lexicon/labels';
import type { MachineZone } from './machineZone';
import { mentions, says } from './wording';

export interface Classification {
  kind: Kind;
  /** The kind's label, or for an unknown kind the printed title. */
  docType: Reading | null;
}

const LEAST_SUPPORT = { record: 3.6, note: 6.5, leaflet: Infinity };
const LEAST_TO_BE_SURE = 8;
const CLEAR_LEAD = 1.5;
const TITLE_WEIGHT = { plain: 5, prominent: 6 };

const CERTIFIES = 'hereby|certify|certified|certifies|hereinafter|received|may concern';
const NUMBER_OR_DATE = /\d{4}|\d[/.-]\w+[/.-]\d|[a-z,]\d{3}|\d\.\d\d/;
const LABELLED_NUMBER =
  '(?:account|a/c|policy|invoice|bill|receipt|rcpt|card|consumer|order|certificate) (?:#|id|date)';
const OWN_NUMBER = /\d[\d/-]{4}|[a-z][/-]?\d{4}/;

/** A record has numbers and dates of its own. A note or a leaflet only mentions records. */
function genreOf({ cells, plain }: Paper): keyof typeof LEAST_SUPPORT {
  if (mentions(plain, ADVERTISES).length > 1 && !says(plain, LABELLED_NUMBER)) return 'leaflet';
  const figures = cells.filter((cell) => NUMBER_OR_DATE.test(cell.plain));
  return figures.length >= 2 || /\d{7}/.test(plain) || says(plain, CERTIFIES) ? 'record' : 'note';
}

function isArticle({ cells, plain }: Paper): boolean {
  const prose = cells.filter(isInParagraph).reduce((length, cell) => length + cell.plain.length, 0);
  return prose > 0.7 * plain.length && !OWN_NUMBER.test(plain) && !says(plain, CERTIFIES);
}

function printedTitle(paper: Paper, wording: Wording, leastWeight: number): Reading | null {
  const title = bestTitle(paper, wording);
  const cell = title && title.weight >= leastWeight ? cellOf(paper, title) : undefined;
  if (!cell || cell.words.length > 7 || /[:?!]|(?: [a-z]+){5}/.test(cell.text)) return null;
  return { start: cell.start, end: cell.end, value: calmCapitals(cell.text), doubtful: true };
}

function lookalikeTitle(paper: Paper, best: RankedKind | undefined): Reading | null {
  const lookalike = printedTitle(paper, LOOKALIKE_TITLES, TITLE_WEIGHT.prominent);
  const own =
    lookalike &&
    best &&
    printedTitle(paper, `^(?:${best.kind.evidence.titles})$`, TITLE_WEIGHT.prominent);
  return own && own.start < lookalike.start ? null : lookalike;
}

function unknownPaper(paper: Paper): Classification {
  const genre = genreOf(paper);
  const docType =
    genre === 'leaflet'
      ? null
      : printedTitle(paper, UNKNOWN_KIND.evidence.titles, TITLE_WEIGHT.plain);
  if (docType) return { kind: UNKNOWN_KIND, docType };
  // With not even a title, its first line is no issuer and its dates are no one's.
  return {
    kind: {
      ...UNKNOWN_KIND,
      issuer: [],
      dated: [],
      expiry: genre === 'record' ? UNKNOWN_KIND.expiry : null,
    },
    docType,
  };
}

export function classify(paper: Paper, zone: MachineZone | null): Classification {
  const [best, rival] = rankKinds(paper, zone);
  const lookalike = lookalikeTitle(paper, best);
  // A form or notice quotes the expiry of the paper that it is about.
  if (lookalike) return { kind: { ...UNKNOWN_KIND, expiry: null }, docType: lookalike };
  if (!best?.cited || best.support < LEAST_SUPPORT[genreOf(paper)]) return unknownPaper(paper);
  if (!best.kind.evidence.isProse && isArticle(paper)) return unknownPaper(paper);

  const doubtful = best.score < LEAST_TO_BE_SURE || best.score - (rival?.score ?? 0) < CLEAR_LEAD;
  const { start, end } = best.cited;
  const localName = firstOf(best.kind.localNames, (name) => meaningOf(paper, name));
  const value = localName?.value ?? best.kind.label;
  return { kind: best.kind, docType: { start, end, value, doubtful } };
}
