import type { Source } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf, following, labelled } from '../layout/labelled';
import { rowOf } from '../layout/neighbours';
import { type Cell, cellsOf, type Paper, plainOf, textOf } from '../layout/paper';
import { calmCapitals, capitalised } from '../letters';
import { MONTHS } from '../lexicon/calendarWords';
import { isGeneric } from '../lexicon/formWords';
import { ADDRESS, EARLIER, LEGAL_FORM } from '../lexicon/labels';
import { mentions, type Run, says } from '../wording';
import type { NamingDate } from './issueDate';

/** The parts of the name that are already read, which the detail must not repeat. */
export interface Taken {
  issuer: Reading | null;
  holder: Reading | null;
}

const LONGEST_DETAIL = 60;
/** Capitalised words, with the small words and numbers that a title may have between them. */
const TITLE =
  /^(?:\p{Lu}|\p{Ll}{1,2}:?\p{Lu}|my:)[\p{L}\d.'’+&/-]*(?: +(?:(?:of|in|and|for|with|to|the|on|using|&|-|–) +){0,2}(?:[\p{Lu}\d]|\p{Ll}\p{Lu}|\(Hons\))[\p{L}\d.'’+/-]*(?![\p{L} ]{0,12}:))*/u;
const PAPERWORK =
  /(?:[\s,.:–-]+(?:insurance|policy|plan|schedule|certificate|document|bond|cum|of|and|the|for|uin\b.*|wording|renewal))*[\s,.:–-]*$/i;
const LEADING_PAPERWORK =
  /^(?:(?:your|policy|schedule|certificate|of|insurance|renewal|welcome|to|for|the)\b[ :-]*)*/;

function titleAt(paper: Paper, run: Run, { issuer }: Taken): Reading | null {
  // "SBI Life - Smart Wealth Builder" and "LIC's Jeevan Anand" repeat their issuer.
  const brand = issuer?.value.toLowerCase() ?? '';
  const plain = plainOf(paper, run);
  const skipped =
    brand && plain.startsWith(brand)
      ? brand.length + (/^[ :-]*/.exec(plain.slice(brand.length))?.[0].length ?? 0)
      : 0;
  const start = run.start + skipped;
  const [title = ''] = TITLE.exec(paper.text.slice(start, run.end)) ?? [];
  const text = title.replace(/(\p{L}{4})\. .*/u, '$1').replace(PAPERWORK, '');
  const found = { start, end: start + text.length, value: calmCapitals(text) };
  const isTitle =
    /\p{L}{2}|\p{L}\.\p{L}/u.test(text) &&
    text.length <= LONGEST_DETAIL &&
    !isGeneric(plainOf(paper, found).replace(/\./g, ''));
  return isTitle && confidenceOf(paper, found) >= 0.3 ? found : null;
}

/** A plan's name printed as a heading, alone or beside "Policy Schedule". */
function headingTitle(paper: Paper, taken: Taken): Reading | null {
  const isFree = (cell: Cell) =>
    !(taken.holder && cell.plain.includes(taken.holder.value.toLowerCase()));
  const isHeading = (cell: Cell) =>
    cell.page < 4 &&
    cell.rowOnPage < 8 &&
    isFree(cell) &&
    (rowOf(paper, cell).length === 1 || cell.size > 1.15) &&
    !says(
      cell.plain,
      `${LEGAL_FORM}|dear|hi|office|branch|www|toll free|specimen|^(?:mr|mrs|ms|dr)`,
    ) &&
    !says(cell.plain.replace(/uin.*/, ''), ADDRESS);
  const rated = paper.cells.filter(isHeading).flatMap((cell) => {
    const parts = [...cell.plain.matchAll(/(?:^|[:|(] ?| - )(?=(.*))/g)].map(
      ({ 0: mark, 1: rest = '', index }) => ({
        start: cell.start + index + mark.length + (LEADING_PAPERWORK.exec(rest)?.[0].length ?? 0),
        end: cell.end,
      }),
    );
    const namesPlan = says(
      cell.plain,
      'plan|policy|schedule|certificate|insurance|assurance|cover|uin|bima',
    );
    const title = firstOf(
      namesPlan && !/(?:no|number|date|name)\W*:/.test(cell.plain.replace(/\(.*/, ''))
        ? parts
        : parts.slice(0, 1),
      (part) =>
        titleAt(
          paper,
          {
            ...part,
            end: part.start + paper.text.slice(part.start, part.end).replace(/: .*/, '').length,
          },
          taken,
        ),
    );
    if (
      !title ||
      /\d{4}/.test(title.value) ||
      taken.issuer?.value.toLowerCase().includes(title.value.toLowerCase())
    )
      return [];
    const isSlogan =
      /^,? +(?!plan|policy|insurance|schedule|cover|certificate|home|travel|health)\p{Ll}/u.test(
        paper.text.slice(title.end, cell.end),
      );
    const isValue =
      !namesPlan &&
      (cell.plain.includes(':') ||
        says(captionOf(paper, cell, cell), 'advis[eo]r|agent|name|nominee'));
    const score =
      2 * Number(namesPlan) +
      2 * Math.min(1, cell.size - 1) -
      0.3 * cell.page +
      Number(title.value.includes(' '));
    return isSlogan || isValue || score < 1.2
      ? []
      : [{ title: doubted(title, score < 1.6), score }];
  });
  return rated.sort((a, b) => b.score - a.score)[0]?.title ?? null;
}

function readSource(paper: Paper, source: Source, taken: Taken): Reading | null {
  if ('place' in source) return headingTitle(paper, taken);
  if ('printed' in source) {
    const [run] = mentions(paper.plain, source.printed);
    return run ? { ...run, value: source.means } : null;
  }
  if ('phrase' in source) {
    return firstOf(mentions(paper.plain, source.phrase), (run) => {
      const isOpen = / (?:of|in)$/.test(plainOf(paper, run));
      if (!isOpen)
        return /^\p{Ll}/u.test(textOf(paper, run))
          ? null
          : { ...run, value: calmCapitals(textOf(paper, run)) };
      const rest = titleAt(
        paper,
        {
          start: run.end + 1,
          end: cellsOf(paper, { start: run.end + 1, end: run.end + 2 })[0]?.end ?? run.end,
        },
        { ...taken, issuer: null },
      );
      const end =
        rest?.end ??
        run.end +
          (/^\s\p{Lu}\p{L}+/u.exec(paper.text.slice(run.end, run.end + 30))?.[0].length ?? 0);
      return end > run.end
        ? {
            start: run.start,
            end,
            value: calmCapitals(paper.text.slice(run.start, end)).slice(0, LONGEST_DETAIL + 9),
          }
        : null;
    });
  }
  const slots =
    'label' in source
      ? labelled(paper, source.label)
      : 'after' in source
        ? following(paper, source.after)
        : [];
  return firstOf(slots, (slot) => {
    const isLoose =
      slot.labelCell && slot.start < slot.labelCell.end && !/[:-]/.test(slot.qualifier ?? '');
    const title =
      isLoose || says(slot.qualifier ?? '', EARLIER) ? null : titleAt(paper, slot, taken);
    return title?.value === taken.holder?.value ? null : title;
  });
}

/** What tells this paper from others of its kind: a plan, a degree, a course or a product. */
export const readDetail = (paper: Paper, sources: readonly Source[], taken: Taken) =>
  firstOf(sources, (source) => readSource(paper, source, taken));

export function monthOf(date: NamingDate | null): Reading | null {
  const [name] = MONTHS[(date?.month ?? 0) - 1]?.split('|') ?? [];
  return date && name ? { start: date.start, end: date.end, value: capitalised(name) } : null;
}
