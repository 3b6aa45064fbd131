import { doubted, firstOf, type Reading } from '../layout/findings';
import { labelled } from '../layout/labelled';
import { lineBelow } from '../layout/neighbours';
import { cellOf, cellsOf, type Paper, textOf } from '../layout/paper';
import { formatPlate, isIndianPlate, isPlate } from '../plates';
import { type Run, says } from '../wording';
import { codesIn } from './numberAt';
import { fitMask } from './numberFormats';

// The last is field A of a European registration.
const PLATE_LABEL =
  '(?:registration|regn|regd|reg) (?:#|mark|plate)(?: of (?:the )?(?:insured )?vehicle)?|' +
  '(?:vehicle|veh|car|bike|plate|tag) #|^license(?: #|(?=:))|(?:licence|license|number) plate|' +
  '(?:vehicle |car )?(?:registration|reg)|plate|vrm|(?:description of )?vehicle|^\\(?a(?=[.)]|$)';
const OTHER_REGISTRATIONS = 'irdai?|gst|vat|company|tax|date|year|old|previous|temporary';
const INDIAN_MASKS = ['AA99AA9999', 'AA99A9999', 'AA99AAA9999', '99AA9999A', '99AA9999AA'];

function indianPlate(paper: Paper, run: Run): Reading | null {
  const printed = textOf(paper, run);
  // O and I are never issued as series letters, so there they are misread digits.
  const isSound = isIndianPlate(printed) && !/^...*[OI]/.test(printed);
  return isSound ? { ...run, value: formatPlate(printed) } : null;
}

function mendedPlate(paper: Paper, run: Run): Reading | null {
  const fits = INDIAN_MASKS.flatMap((mask) => fitMask(textOf(paper, run), mask) ?? []);
  const fit = fits.find(({ value }) => isIndianPlate(value));
  return fit ? doubted({ ...run, value: formatPlate(fit.value) }) : null;
}

/** In a narrow column, a plate's last group falls onto the next line. */
function wrappedPlate(paper: Paper, run: Run): Reading | null {
  const cell = cellOf(paper, run);
  const next = cell && lineBelow(paper, cell);
  if (!cell || !next) return null;
  const printed = `${paper.text.slice(run.start, cell.end)} ${next.text}`;
  const isWhole = /\d{4}$/.test(printed) && isIndianPlate(printed);
  return isWhole ? { start: run.start, end: cell.end, value: formatPlate(printed) } : null;
}

function foreignPlate(paper: Paper, run: Run): Reading | null {
  const [text = ''] =
    /^[A-Z\d]+(?:(?: ?[/-] ?| )[A-Z\d]+(?![a-z])){0,2}(?![\w/.-])/.exec(textOf(paper, run)) ?? [];
  const isDateOrYear = /^\d+[ /-]\d+[ /-]\d+$|^(?:\d )?(?:19|20)\d\d\b/.test(text);
  if (!isPlate(text) || isDateOrYear) return null;
  return { start: run.start, end: run.start + text.length, value: text.replace(/ ?\/ ?/g, ' ') };
}

export function readPlate(paper: Paper): Reading | null {
  const slots = labelled(paper, PLATE_LABEL).filter(
    ({ qualifier = '' }) => !says(qualifier, OTHER_REGISTRATIONS),
  );
  const atLabels = slots.flatMap((slot) =>
    cellsOf(paper, slot)
      .flatMap(codesIn)
      .filter(({ start }) => start === slot.start),
  );
  const isFull = (run: Run) => /^...*[A-Z].*\d{4}/.test(textOf(paper, run));
  const anywhere = paper.cells.filter(({ plain }) => /\d{4}/.test(plain)).flatMap(codesIn);
  const isIndian = says(paper.plain, 'irdai?|idv|rto|cgst|₹|rs');
  return (
    firstOf(atLabels.filter(isFull), (run) => indianPlate(paper, run)) ??
    firstOf(slots, (slot) => wrappedPlate(paper, slot)) ??
    firstOf(atLabels, (run) => mendedPlate(paper, run) ?? indianPlate(paper, run)) ??
    firstOf(anywhere.filter(isFull), (run) => indianPlate(paper, run)) ??
    firstOf(isIndian ? [] : slots, (slot) => foreignPlate(paper, slot))
  );
}
