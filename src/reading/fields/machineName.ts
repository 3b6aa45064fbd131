import { distance } from 'fastest-levenshtein';

import type { Reading } from '../layout/findings';
import { cellOf, type Paper, type PlacedWord } from '../layout/paper';
import { nameWords, tidyName } from '../personNames';

/** What OCR makes of the filler `<`. */
const FILLER = /^[<KLCSEX]*$/;
const LONGEST_GAP = 4;

/** Machine-readable lines drop accents and hyphens, and may spell Ü as UE. */
function spellings(word: string): string[] {
  const expanded = word
    .replace(/[äöüø]/gi, '$&e')
    .replace(/å/gi, 'aa')
    .replace(/ß/g, 'ss')
    .replace(/æ/gi, 'ae');
  return [word, expanded].map((form) =>
    nameWords(form.replace(/ø/gi, 'o').replace(/ł/gi, 'l')).join('<').toUpperCase(),
  );
}

/** The word on the face of the document that the line goes on with. */
function nextWord(rest: string, face: PlacedWord[], isFirst: boolean) {
  const fits = face.flatMap((word) =>
    // A line that lost a character of its country code is read from one letter too late.
    spellings(word.text)
      .flatMap((spelling) =>
        isFirst && spelling.length > 5 ? [spelling, spelling.slice(1)] : [spelling],
      )
      .flatMap((spelling) =>
        Array.from({ length: LONGEST_GAP + 1 }, (_, gap) => {
          const slips = distance(spelling, rest.slice(gap, gap + spelling.length));
          const end = gap + spelling.length;
          const isWhole =
            (isFirst || (gap > 0 && FILLER.test(rest.slice(0, gap)))) &&
            FILLER.test(rest.charAt(end));
          const isSure = !FILLER.test(spelling) || (spelling.length > 2 && slips === 0);
          return {
            word,
            gap,
            end,
            fit:
              isWhole && isSure && slips <= Number(spelling.length > 4)
                ? spelling.length - 1.5 * slips
                : 0,
          };
        }),
      ),
  );
  return fits.filter(({ fit }) => fit > 0).sort((a, b) => b.fit - a.fit || a.gap - b.gap)[0];
}

/** The line's name in the words that the face prints, which OCR reads far better. */
export function confirmedName(paper: Paper, line: Reading): Reading | null {
  const face = paper.cells
    .filter(({ page, isProse }) => !isProse && page <= (cellOf(paper, line)?.page ?? 0))
    .flatMap(({ words }) => words)
    .filter(({ text }) => /^[\p{L}'’-]+[,.]?$/u.test(text))
    .slice(0, 300);
  const parts: { word: PlacedWord; gap: number }[] = [];
  let rest = line.value;
  for (let next = nextWord(rest, face, true); next; next = nextWord(rest, face, false)) {
    parts.push(next);
    rest = rest.slice(next.end);
  }
  const lines = parts.map(({ word }) => cellOf(paper, word));
  const turn = parts.findIndex(
    ({ gap }, index) => index > 0 && gap > 1 && lines[index] !== lines[index - 1],
  );
  const given = turn > 0 ? turn : parts.findIndex(({ gap }, index) => index > 0 && gap > 1);
  const words = [...parts.slice(given), ...parts.slice(0, given)].map(({ word }) => word);
  const isWhole = rest.replace(/[<KLCSEX]/g, '').length < 2;
  if (!words[0] || !isWhole || (given < 0 && words.length > 1)) return null;
  const [start, end] = [
    Math.min(...words.map((word) => word.start)),
    Math.max(...words.map((word) => word.end)),
  ];
  return { start, end, value: tidyName(words.map(({ text }) => text).join(' ')), doubtful: false };
}

/** The line's name as it reads, where its fillers came through cleanly. */
export function unconfirmedName(line: Reading): Reading | null {
  const [, surname, given = ''] =
    /^([A-Z]+(?:<[A-Z]{2,})*)<<([A-Z]+(?:<[A-Z]+)*?)?(?:<[<KLC]{2}[<KLCSEX]*|<*)$/.exec(
      line.value,
    ) ?? [];
  return surname
    ? { ...line, value: tidyName(`${given} ${surname}`.replace(/</g, ' ')), doubtful: true }
    : null;
}
