import type { PageText, Word } from '../../src/types/page';

function linesOf(words: Word[]): Word[][] {
  const lines: Word[][] = [];
  for (const word of words) {
    const last = lines.at(-1)?.at(-1).box;
    const { x, y, height } = word.box;
    const tallest = Math.max(height, last?.height ?? 0);
    const runsOn =
      last &&
      x > last.x &&
      x - last.x - last.width < 1.5 * tallest &&
      Math.abs(y - last.y) < 0.7 * tallest;
    if (runsOn) lines.at(-1).push(word);
    else lines.push([word]);
  }
  return lines;
}

/** As phone OCR gives a page: one box a line, with its words spread evenly and no confidence. */
export function withCoarseBoxes(page: PageText): PageText {
  const words = linesOf(page.words).flatMap((line) => {
    const left = line[0].box.x;
    const y = Math.min(...line.map(({ box }) => box.y));
    const height = Math.max(...line.map(({ box }) => box.y + box.height)) - y;
    const pitch =
      (line.at(-1).box.x + line.at(-1).box.width - left) /
      line.map(({ text }) => text).join(' ').length;
    let offset = 0;
    return line.map(({ text }) => {
      const box = { x: left + offset * pitch, y, width: text.length * pitch, height };
      offset += text.length + 1;
      return { text, box, confidence: 1 };
    });
  });
  return { ...page, words };
}
