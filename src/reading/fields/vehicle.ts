import { doubted, firstOf, type Reading } from '../layout/findings';
import { labelled } from '../layout/labelled';
import { lineBelow } from '../layout/neighbours';
import { cellsOf, type Paper, plainOf, reachOf, textOf } from '../layout/paper';
import { calmCapitals } from '../letters';
import { isFormWord, isGeneric } from '../lexicon/formWords';
import { MAKER_WORDS, MAKES, TRIMS } from '../lexicon/vehicles';
import { formatPlate, isIndianPlate, isPlate } from '../plates';
import { mentions, type Run, says } from '../wording';
import { fitMask, squashed } from './numberFormats';
import { wordRuns } from './ownNumber';

// European papers letter their fields: A is the plate, D.1 the make and D.3 the model.
const PLATE_LABEL =
  '(?:registration|regn|regd|reg) (?:#|mark|plate)(?: of (?:the )?(?:insured )?vehicle)?|(?:vehicle|veh|car|bike|plate|tag) #|' +
  '^license #|(?:licence|license|number) plate|(?:vehicle |car )?(?:registration|reg)|plate|vrm|vehicle|^\\(?a(?=[.)]|$)';
const PLATE_MASKS = ['AA99AA9999', 'AA99A9999', 'AA99AAA9999', '99AA9999A', '99AA9999AA'];
const MODEL_LABEL =
  '(?:vehicle )?model(?: name)?|makers? (?:class|classification)|(?:vehicle|veh) (?:description|type)|(?:insured |your )?(?:vehicle|car|bike)|d\\.3';
const MAKE_LABEL = '(?:vehicle )?(?:make|makers?|manufacturer|mfr)(?: name)?|d\\.1';

/** A maker's legal name can fill this many lines of a narrow column before the model starts. */
const MOST_LINES = 3;

function indianPlate(paper: Paper, run: Run, mayRepair: boolean): Reading | null {
  const printed = squashed(textOf(paper, run));
  // The letters O and I are never issued, so there they are misread digits.
  if (isIndianPlate(printed) && (mayRepair || /\d{4}/.test(printed)) && !/^...*[OI]/.test(printed))
    return { ...run, value: formatPlate(printed) };
  const mended = firstOf(mayRepair ? PLATE_MASKS : [], (mask) => {
    const fit = fitMask(printed, mask);
    return fit && fit.repairs <= 2 && isIndianPlate(fit.value) ? fit.value : null;
  });
  return mended ? doubted({ ...run, value: formatPlate(mended) }) : null;
}

function foreignPlate(paper: Paper, { start, end }: Run): Reading | null {
  const [text = ''] =
    /^[A-Z\d]+(?:(?: ?[/-] ?| )[A-Z\d]+(?![a-z])){0,2}(?![\w/.-])/.exec(
      paper.text.slice(start, end),
    ) ?? [];
  const isDateOrYear = /^\d+[ /-]\d+[ /-]\d+$|^(?:19|20)\d\d\b/.test(text);
  return isPlate(text) && !isDateOrYear
    ? { start, end: start + text.length, value: text.replace(/ ?\/ ?/g, ' ') }
    : null;
}

export function readPlate(paper: Paper): Reading | null {
  const slots = labelled(paper, PLATE_LABEL).filter(
    ({ qualifier = '' }) =>
      !says(qualifier, 'irdai?|gst|vat|company|tax|date|year|old|previous|temporary'),
  );
  const runsAt = (slot: Run) =>
    cellsOf(paper, slot)
      .flatMap((cell) => wordRuns(paper, cell))
      .filter(({ start }) => start === slot.start);
  const anywhere = paper.cells
    .filter(({ plain }) => /\d{4}/.test(plain))
    .flatMap((cell) => wordRuns(paper, cell))
    .filter((run) => /[A-Z].*\d{4}/.test(textOf(paper, run).slice(2)));
  const isIndian = says(paper.plain, 'irdai?|idv|rto|gst|cgst|₹|rs');
  return (
    firstOf([false, true], (mayRepair) =>
      firstOf(slots.flatMap(runsAt), (run) => indianPlate(paper, run, mayRepair)),
    ) ??
    firstOf(anywhere, (run) => indianPlate(paper, run, false)) ??
    firstOf(isIndian ? [] : slots, (slot) => foreignPlate(paper, slot))
  );
}

/** "CRETA" from "HYUNDAI MOTOR INDIA LTD / CRETA-SX 1.5 PETROL". */
function modelAt(paper: Paper, slot: Run, linesLeft = MOST_LINES): Run | null {
  const make = mentions(plainOf(paper, slot), MAKES, slot.start)
    .filter(({ start }) => start < slot.start + 45)
    .at(-1);
  const afterMake = make?.end ?? slot.start;
  const start =
    afterMake +
    (make || linesLeft < MOST_LINES
      ? (MAKER_WORDS.exec(paper.plain.slice(afterMake, slot.end))?.[0].length ?? 0)
      : 0);
  if (start >= slot.end) {
    const next = cellsOf(paper, slot)
      .flatMap((cell) => lineBelow(paper, cell) ?? [])
      .at(-1);
    return next && linesLeft > 0 && !says(next.plain, MAKES)
      ? modelAt(paper, { start: next.start, end: reachOf(next) }, linesLeft - 1)
      : null;
  }
  const [words = ''] =
    /^(?:[A-Z\d]|i\d|[ie][A-Z])[\w+-]*(?:[ \n][A-Z\di][\w+.-]*(?![\w ]*:)){0,2}/.exec(
      paper.text.slice(start, slot.end),
    ) ?? [];
  const plain = paper.plain.slice(start, start + words.length);
  const stops = [
    ...mentions(plain, TRIMS),
    ...[...plain.matchAll(/[a-z]{2,}/g)]
      .filter(
        ([word]) =>
          isFormWord(word) && !/^(?:city|street|new)$/.test(word) && !/^model [3sxy]\b/.test(plain),
      )
      .map(({ index }) => ({ start: index })),
  ];
  const length = Math.min(words.length, ...stops.map((stop) => stop.start));
  const model = plain.slice(0, length).replace(/[ .-]+$/, '');
  return /[a-z].|.[a-z]|^\d{3}$/.test(model) &&
    !/^[a-z]\.\d/.test(plain) &&
    !/\d{5}|^\d\d-/.test(model) &&
    !isIndianPlate(words)
    ? { start, end: start + model.length }
    : null;
}

function readMake(paper: Paper, model: Run | null): Run | null {
  const slots = labelled(paper, MAKE_LABEL);
  const line = model ? cellsOf(paper, model) : [];
  const known = firstOf(
    [...line, ...slots],
    (run) => mentions(plainOf(paper, run), MAKES, run.start)[0],
  );
  return (
    known ??
    firstOf(slots, (slot) => {
      const [word] = /^[A-Z][A-Za-z-]+/.exec(textOf(paper, slot)) ?? [];
      return word && slot.start !== model?.start && !isGeneric(word.toLowerCase())
        ? { start: slot.start, end: slot.start + word.length }
        : null;
    })
  );
}

/** Make and model, without the trim: "Hyundai Creta". */
export function readVehicleModel(paper: Paper): Reading | null {
  const slots = labelled(paper, MODEL_LABEL).filter(
    (slot) =>
      says(plainOf(paper, slot), MAKES) ||
      (says(slot.labelCell?.plain ?? '', 'model|class|d\\.3') && !slot.labelCell?.isProse),
  );
  const afterMakes = mentions(paper.plain, MAKES).flatMap((make) =>
    cellsOf(paper, make)
      .slice(-1)
      .map((cell) => ({ start: make.start, end: reachOf(cell) })),
  );
  const model = firstOf([...slots, ...afterMakes], (slot) => modelAt(paper, slot));
  const make = readMake(paper, model);
  const cited = model ?? make;
  const value = [make, model]
    .flatMap((run) => (run ? calmCapitals(textOf(paper, run)) : []))
    .join(' ');
  return cited && doubted({ start: cited.start, end: cited.end, value }, !model);
}
