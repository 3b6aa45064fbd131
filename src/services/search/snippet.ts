import type { Snippet } from '../../types/search';
import { fold, plainWords, squash, type Term } from '../../utils/searchKey';

const WORDS_BEFORE = 4;
const WORDS_SHOWN = 18;

/** The indexes of the printed words that a term first matches. */
function findTerm(folded: string[], { text, isLoose }: Term): number[] {
  if (!isLoose) {
    return folded.flatMap((word, index) =>
      plainWords(word).some((part) => part.startsWith(text)) ? index : [],
    );
  }
  const squashed = folded.map(squash);
  const start = squashed.join('').indexOf(text);
  if (start < 0) return [];

  let end = 0;
  return squashed.flatMap(({ length }, index) => {
    end += length;
    return end > start && end - length < start + text.length ? index : [];
  });
}

function cut(words: string[], around: number, matched: Set<number>): Snippet['parts'] {
  const from = Math.max(0, around - WORDS_BEFORE);
  const parts = words
    .slice(from, from + WORDS_SHOWN)
    .map((text, index) => ({ text, isMatch: matched.has(from + index) }));
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(from > 0 ? [ellipsis] : []),
    ...parts,
    ...(from + WORDS_SHOWN < words.length ? [ellipsis] : []),
  ];
}

/** The first place that prints the first of the terms that is printed at all. */
export function findSnippet(text: string, terms: Term[]): Snippet | null {
  const pages = text.split('\f');
  for (const lead of terms) {
    for (const [pageIndex, page] of pages.entries()) {
      if (!squash(fold(page)).includes(lead.text)) continue;
      const words = page.split(/\s+/).filter(Boolean);
      const folded = words.map(fold);
      const [around] = findTerm(folded, lead);
      if (around === undefined) continue;
      const matched = new Set(terms.flatMap((term) => findTerm(folded, term)));
      return { pageIndex, parts: cut(words, around, matched) };
    }
  }
  return null;
}
