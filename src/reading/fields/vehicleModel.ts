import { doubted, firstOf, type Reading } from '../layout/findings';
import { labelled, type Slot } from '../layout/labelled';
import { lineBelow, rightOf } from '../layout/neighbours';
import { cellOf, cellsOf, type Paper, plainOf, reachOf, textOf } from '../layout/paper';
import { valueIn } from '../layout/valuesAround';
import { calmCapitals } from '../letters';
import { isFormWord, isGeneric } from '../lexicon/formWords';
import { EARLIER } from '../lexicon/labels';
import { MAKER_WORDS, MAKES, TRIMS } from '../lexicon/vehicles';
import { isIndianPlate } from '../plates';
import { mentions, type Run, says } from '../wording';

// D.1 and D.3 are the fields of a European registration.
const MAKE_LABEL = '(?:vehicle )?(?:make|makers?|manufacturer|mfr)(?: name)?|d\\.1';
const MODEL_LABEL =
  '(?:vehicle )?model(?: name)?|makers? (?:class|classification)|(?:vehicle|veh) (?:description|type)|' +
  '(?:insured |your )?(?:vehicle|car|bike)|d\\.3';
/** Up to three words, the first capitalised or like "i20" and "iQube". */
const MODEL_WORDS =
  /^(?:[A-Z\d]|i\d|[ie][A-Z])[\w+-]*(?:[ \n](?:[A-Z\d]|i\d)[\w+.-]*(?![\w ]*:)){0,2}/;
/** A chassis number, a date or the letter of a field. */
const NO_MODEL = /\d{5}|^\d\d-|^[a-z]\.\d/;
const NEXT_HEADING = `^(?:vin|seating|cubic|variant|fitness|permit|${EARLIER})`;
/** The "i" of "i20" is printed as a capital, which OCR takes for a digit. */
const MISREAD_I = /(?<=^Hyundai (?:Grand |Elite )?)[1Il](?=[123]0\b)/;

/** Where the trim or the next label starts. */
function lengthOfModel(plain: string): number {
  const isLabel = (word: string) =>
    isFormWord(word) && !/^(?:city|street|new)$/.test(word) && !/^model [3sxy]\b/.test(plain);
  const labels = [...plain.matchAll(/[a-z]{2,}/g)].filter(([word]) => isLabel(word));
  const end = Math.min(
    labels[0]?.index ?? plain.length,
    // Two letters alone name no model, so "HF Deluxe" keeps its trim.
    mentions(plain, `(?<!^[a-z]{2}[ ])(?:${TRIMS})`)[0]?.start ?? plain.length,
  );
  return plain.slice(0, end).replace(/[\s.-]+$/, '').length;
}

function modelAt(paper: Paper, run: Run): Run | null {
  const [words = ''] = MODEL_WORDS.exec(textOf(paper, run)) ?? [];
  const plain = plainOf(paper, run);
  const model = plain.slice(0, lengthOfModel(plain.slice(0, words.length)));
  const isModel =
    /[a-z].|.[a-z]|^\d{3}$/.test(model) &&
    !NO_MODEL.test(model) &&
    !says(plain, NEXT_HEADING) &&
    !isIndianPlate(words);
  return isModel ? { start: run.start, end: run.start + model.length } : null;
}

/** "CRETA" from "HYUNDAI MOTOR INDIA LTD / CRETA-SX 1.5 PETROL", even where that wraps. */
function modelAfterMake(paper: Paper, run: Run): Run | null {
  const skipMaker = ({ start, end }: Run) => ({
    start: start + (mentions(paper.plain.slice(start, end), MAKER_WORDS)[0]?.end ?? 0),
    end,
  });
  const make = mentions(plainOf(paper, run).slice(0, 50), MAKES, run.start).at(-1);
  const rest = make ? skipMaker({ start: make.end, end: run.end }) : run;
  const cell = cellsOf(paper, run).at(-1);
  // "2019 FORD" starts a row of a table, and a make alone may wrap in its column.
  const sequel = /^\d{4} /.test(cell?.plain ?? '') ? rightOf : lineBelow;
  const next = cell && rest.start >= rest.end ? sequel(paper, cell) : undefined;
  return modelAt(paper, next && !says(next.plain, MAKES) ? skipMaker(valueIn(next)) : rest);
}

function readMake(paper: Paper, model: Run | null): Run | null {
  const slots = labelled(paper, MAKE_LABEL);
  const near = model
    ? paper.cells
        .filter((cell) => cell.row === cellOf(paper, model)?.row && cell.start <= model.start)
        .slice(-2)
    : [];
  const unlisted = (slot: Run) => {
    const [word = ''] = /^[A-Z][A-Za-z-]+/.exec(textOf(paper, slot)) ?? [];
    return slot.start === model?.start || isGeneric(word.toLowerCase())
      ? null
      : { start: slot.start, end: slot.start + word.length };
  };
  return (
    firstOf(
      [...near.reverse(), ...slots],
      (run) => mentions(plainOf(paper, run), MAKES, run.start)[0],
    ) ?? firstOf(slots, unlisted)
  );
}

/** Make and model, without the trim: "Hyundai Creta". With no model, the make is doubtful. */
export function readVehicleModel(paper: Paper): Reading | null {
  const namesModel = ({ labelCell, ...slot }: Slot) =>
    says(plainOf(paper, slot), MAKES) ||
    (labelCell?.isProse === false && says(labelCell.plain, 'model|class|makers?|d\\.3'));
  const atMakes = mentions(paper.plain, MAKES).flatMap(({ start }) => {
    const cell = cellOf(paper, { start });
    return cell ? [{ start, end: reachOf(cell) }] : [];
  });
  const model = firstOf([...labelled(paper, MODEL_LABEL).filter(namesModel), ...atMakes], (run) =>
    modelAfterMake(paper, run),
  );
  const parts = [readMake(paper, model), model].flatMap((run) => run ?? []);
  const value = parts
    .map((run) => calmCapitals(textOf(paper, run)))
    .join(' ')
    .replace(MISREAD_I, 'i');
  const cited = parts.at(-1);
  return cited ? doubted({ start: cited.start, end: cited.end, value }, !model) : null;
}
