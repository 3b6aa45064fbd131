import { type DateInText, type DateOrder, findDates, provenOrder, regionOrder } from '../dates';
import {
  above,
  columnOf,
  halfBeside,
  lineAbove,
  lineBelow,
  rightOf,
  rowOf,
  sectionOf,
} from '../layout/neighbours';
import { type Cell, cellsOf, type Paper } from '../layout/paper';
import { heightOf } from '../layout/rows';
import { CLOSES, DATED, ENDS, ISSUED, OTHER_DATES, PRINTED, STARTS } from '../lexicon/dateLabels';
import { mentions, says } from '../wording';

export type DateRole =
  'ends' | 'closes' | 'starts' | 'issued' | 'dated' | 'printed' | 'other' | 'none';

export interface PrintedDate extends DateInText {
  cell: Cell;
  role: DateRole;
  /** The words that say what date it is. */
  label: string;
  /** Those, with the heads of its row and column or the rest of its sentence. */
  context: string;
  section: string;
  isInSentence: boolean;
  /** Day and month could be the other way round, and nothing on the paper says which. */
  isAmbiguous: boolean;
  /** The start of the period that this date ends. */
  opener?: PrintedDate;
}

const DAY_FIRST_SIGNS =
  'india|indian|₹|rs|inr|rupees|gstin|irdai?|£|€|aed|dd ?[/-] ?mm|licence|uk|united kingdom|australia|emirates|(?<=[a-z][ ,-]{1,3})[1-8]\\d{5}$';
const MONTH_FIRST_SIGNS =
  'mm ?[/-] ?dd|united states|usa|u s citizenship|fdic|naic|dmv|(?<=[a-z],?[ ])(?:a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]),?[ ]\\d{5}(?!\\d)';
const TIME_WORDS =
  /\d{1,2}[:.]\d\d(?::\d\d)?|\b(?:\d{1,4} ?(?=[ap]\.?m|h(?:ou)?rs))|(?<![a-z])(?:[ap]\.? ?m|hrs?|hours|mid ?-?night|noon|ist|gmt|(?:local|standard) time|time|of|on|at|the|(?:mon|tues|wednes|thurs|fri|satur|sun)day)(?![a-z])/g;
const ROLES = [
  ['other', OTHER_DATES],
  ['printed', PRINTED],
  ['ends', ENDS],
  ['starts', STARTS],
  ['issued', ISSUED],
] as const;

function paperOrder({ plain }: Paper): DateOrder | null {
  const lead = mentions(plain, DAY_FIRST_SIGNS).length - mentions(plain, MONTH_FIRST_SIGNS).length;
  return provenOrder(plain) ?? (lead === 0 ? null : lead > 0 ? 'dayFirst' : 'monthFirst');
}

const withoutTimes = (plain: string) =>
  plain
    .replace(TIME_WORDS, ' ')
    .replace(/[\s.,:;()[\]|]+/g, ' ')
    .trim();

/** The wording nearest the date decides: "Validity: from" is a start. */
function roleOf(label: string, isInSentence: boolean): DateRole {
  if (/(?:^|\s)4 ?[ab]\W*$/.test(label)) return /a\W*$/.test(label) ? 'issued' : 'ends';
  const bare = withoutTimes(label);
  if (
    !isInSentence &&
    says(label.replace(/.*\d/, ''), OTHER_DATES) &&
    !says(bare, `${ENDS}|${ISSUED}`)
  )
    return 'other';
  const [nearest] = ROLES.flatMap(([role, wording]) =>
    mentions(bare, wording).map(({ end }) => ({ role, end })),
  ).sort((a, b) => b.end - a.end);
  const isAdjacent = nearest?.end === bare.length;
  if (!isAdjacent && says(bare, `(?:${CLOSES})(?: date)?(?:[ ]?/[a-z /]*)?$`))
    return nearest?.role === 'ends' && !isInSentence ? 'ends' : 'closes';
  if (
    nearest &&
    (!isInSentence || bare.length - nearest.end < (nearest.role === 'issued' ? 45 : 16))
  )
    return nearest.role;
  return says(label.slice(-24), DATED) ? 'dated' : 'none';
}

/** The label to the left, with its other line if it wraps. */
function sideLabel(paper: Paper, cell: Cell, dated: Set<Cell>): string {
  const lines = halfBeside(paper, cell, 'left');
  const [first] = lines;
  if (!first || lines.some((line) => dated.has(line))) return '';
  const isOtherHalf = (line: Cell | undefined): line is Cell =>
    line !== undefined &&
    lines.length === 1 &&
    !/[\d:]/.test(line.plain) &&
    line.right < cell.left &&
    (rightOf(paper, line)?.left ?? Infinity) > cell.right;
  const [upper, lower] = [lineAbove(paper, first), lineBelow(paper, first)];
  const continues =
    isOtherHalf(lower) &&
    (/^[a-z(]/.test(lower.text) ||
      roleOf(first.plain, false) === 'none' ||
      / of$/.test(first.plain));
  const isContinued = isOtherHalf(upper) && /^[a-z(]/.test(first.text);
  return [...(isContinued ? [upper] : []), ...lines, ...(continues ? [lower] : [])]
    .map(({ plain }) => plain)
    .join(' ');
}

/** The heading over a date, which in a table may be some rows up. */
function topLabel(paper: Paper, cell: Cell, date: DateInText, dated: Set<Cell>): string {
  const column = columnOf(paper, cell, date);
  let head = above(paper, cell, column) ?? above(paper, cell);
  let climbed = 0;
  for (; head && dated.has(head) && climbed < 5; climbed++) head = above(paper, head, column);
  if (!head || dated.has(head)) return '';
  const row = rowOf(paper, head);
  if (climbed > 0 && (row.length < 2 || row.some(({ plain }) => /\d{3}|^:/.test(plain)))) return '';
  const { left, right } = head;
  const isShared =
    rowOf(paper, cell).some(
      (other) => other !== cell && other.left < right && other.right > left,
    ) || findDates(cell.plain, 'dayFirst').length > 1;
  if (isShared && !says(cell.plain, `${CLOSES}|[ ]-[ ]`)) {
    const slack = heightOf(cell);
    const words = head.words.filter(
      (word) => word.right > column.left && word.left < column.right + slack,
    );
    return paper.plain.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0);
  }
  const upper = lineAbove(paper, head);
  const isWrapped =
    upper && !/\d{2}|:/.test(upper.plain) && (rowOf(paper, upper).length > 1 || row.length === 1);
  return isWrapped && ['none', 'dated', 'closes'].includes(roleOf(head.plain, false))
    ? `${upper.plain} ${head.plain}`
    : head.plain;
}

function describe(
  paper: Paper,
  cell: Cell,
  date: DateInText,
  earlierEnd: number,
  dated: Set<Cell>,
) {
  const upper = lineAbove(paper, cell);
  const runsOn =
    upper?.isProse === true &&
    rowOf(paper, cell).length === 1 &&
    !/[.:]$/.test(upper.plain) &&
    !paper.plain.slice(cell.start, date.start).includes(': ');
  const from = runsOn
    ? Math.max(0, date.start - 200, (lineAbove(paper, upper) ?? upper).start)
    : cell.start;
  const before = paper.plain.slice(from, date.start).replace(/\s/g, ' ');
  const lead = before.slice(Math.max(0, earlierEnd - from));
  const isInSentence = (cell.isProse || runsOn) && !/[a-z] ?: *$/.test(lead);
  const side = date.start - cell.start < 32 ? sideLabel(paper, cell, dated) : '';
  const top = isInSentence ? '' : topLabel(paper, cell, date, dated);
  const hasOwnWords = /[a-z]{3}/.test(withoutTimes(lead));
  const labels = hasOwnWords ? [lead.replace(/.*:(?=.*[a-z]{2}.*:\s*$)/, '')] : [lead, side, top];
  const label =
    labels.find((text) => roleOf(text, isInSentence) !== 'none') ??
    (hasOwnWords ? lead : `${side}\n${top}`);
  const role = roleOf(label, isInSentence);
  const isBare = !hasOwnWords || says(withoutTimes(lead), `^(?:from|${CLOSES})$`);
  const rowHead =
    isBare && label !== side
      ? (rowOf(paper, cell).find(
          (other) => other !== cell && !dated.has(other) && other.left < cell.left,
        )?.plain ?? '')
      : '';
  const heads = isBare
    ? [side || rowHead, label === side ? '' : top]
    : [/\d/.test(side) ? '' : side];
  return { label, role, isInSentence, context: [...heads, before].join('\n') };
}

/** Links each end to its start: "from A to B", "A - B", or a start and an end labelled apart. */
function pairUp(paper: Paper, dates: PrintedDate[]) {
  dates.forEach((date, index) => {
    const previous = dates[index - 1];
    const between =
      previous && date.start - previous.end < 70
        ? paper.plain.slice(previous.end, date.start)
        : 'far';
    const isRange =
      says(withoutTimes(between), `^(?:-|(?:- )?(?:and )?(?:${CLOSES})(?: -)?)$`) &&
      (date.role !== 'other' || date.cell === previous?.cell);
    if (previous && isRange) {
      const isOwn = previous.role !== 'other';
      Object.assign(previous, { role: isOwn ? 'starts' : 'other' });
      Object.assign(date, {
        role: isOwn ? 'closes' : 'other',
        opener: previous,
        context: previous.context,
        isInSentence: previous.isInSentence,
      });
    } else if (date.role === 'ends' || date.role === 'closes') {
      const near = dates
        .slice(Math.max(0, index - 4), index)
        .reverse()
        .filter(({ role, cell }) => role === 'starts' && date.cell.row - cell.row <= 4);
      date.opener =
        near.find(
          ({ cell }) =>
            cell.row === date.cell.row || Math.abs(cell.left - date.cell.left) < 3 * heightOf(cell),
        ) ?? near[0];
    }
  });
}

/** Every date on a paper, with what its label says of it. */
export function printedDates(paper: Paper, region: string): PrintedDate[] {
  const order = paperOrder(paper);
  // A date may wrap onto the next line, but never runs from one cell into another.
  const plain = paper.plain.replace(/\r/g, '|');
  const found = findDates(plain, order ?? regionOrder(region));
  const dated = new Set(found.flatMap((date) => cellsOf(paper, date)));
  const dates = found.flatMap((date, index) => {
    const [cell] = cellsOf(paper, date);
    if (!cell) return [];
    const [a, b] = (['dayFirst', 'monthFirst'] as const).map(
      (way) => findDates(plain.slice(date.start, date.end), way)[0]?.date,
    );
    const described = describe(paper, cell, date, found[index - 1]?.end ?? 0, dated);
    return [
      {
        ...date,
        ...described,
        cell,
        section: sectionOf(paper, cell, 4),
        isAmbiguous: !order && a !== b,
      },
    ];
  });
  pairUp(paper, dates);
  return dates;
}
