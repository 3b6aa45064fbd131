import type { PageText, Word } from '../../src/types/page';

const PAGE = { width: 600, height: 850 };
const MARGIN = 30;
const TEXT_WIDTH = PAGE.width - 2 * MARGIN;
const GUTTER = 14;

const widthOf = (text: string, size: number) =>
  [...text].reduce(
    (sum, letter) =>
      sum + size * (/[A-Z]/.test(letter) ? 0.66 : /[ il.,:/]/.test(letter) ? 0.28 : 0.52),
    0,
  );

function wrap(text: string, width: number, size: number): string[] {
  return text.split(' // ').flatMap((paragraph) =>
    paragraph.split(' ').reduce<string[]>((lines, word) => {
      const longer = `${lines.at(-1)} ${word}`;
      const fits = lines.length > 0 && widthOf(longer, size) <= width;
      return fits ? [...lines.slice(0, -1), longer] : [...lines, word];
    }, []),
  );
}

function setLine(line: string, left: number, y: number, size: number): Word[] {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    box: {
      x: left + widthOf(line.slice(0, index), size),
      y,
      width: widthOf(text, size),
      height: size,
    },
    confidence: 1,
  }));
}

function setPage(source: string): PageText {
  const words: Word[] = [];
  let y = MARGIN;
  for (const row of source.split('\n')) {
    const [, mark = '', content] = /^(?:([#^>*]) )?(.*)$/.exec(row);
    const size = { '#': 15, '*': 13 }[mark] ?? 9;
    const cells = content.split('|').map((cell) => cell.trim());
    const column = TEXT_WIDTH / cells.length;
    const stacks = cells.map((cell) => wrap(cell, column - GUTTER, size));
    stacks.forEach((lines, index) =>
      lines.forEach((line, depth) => {
        const indent = (column - widthOf(line, size)) * ({ '#': 0.5, '^': 0.5, '>': 1 }[mark] ?? 0);
        words.push(
          ...setLine(line, MARGIN + index * column + indent, y + depth * size * 1.25, size),
        );
      }),
    );
    y += size * (1.25 * Math.max(...stacks.map((lines) => lines.length)) + 0.5);
  }
  return { ...PAGE, height: Math.max(PAGE.height, y + MARGIN), words, source: 'pdf', turn: 0 };
}

/**
 * Lays out a paper from plain text. A line is a row, `|` parts equal columns, `//` breaks a line in
 * a cell and `---` starts a page. A row may start with `#` (large, centred), `*` (large),
 * `^` (centred) or `>` (flush right).
 */
export const typeset = (source: string): PageText[] => source.trim().split('\n---\n').map(setPage);
