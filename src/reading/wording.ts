import type { Wording } from './kinds/kind';

/** A stretch of a paper's text, by offset. */
export interface Run {
  start: number;
  end: number;
}

const GAP = "[ \\n.'-]";
const NUMBER = '(?:numbers?|numero|nummer|num|nos?|nr|n°|#)';
const WORD_EDGE = '(?:(?<![a-z])|(?![a-z]))';

const patterns = new Map<Wording, RegExp>();

function expand(token: string, index: number, wording: Wording): string {
  if (token === '#') return NUMBER;
  if (token !== ' ') return token;
  // OCR drops spaces, so a gap may be empty, except before "any word", which would backtrack.
  return wording.startsWith('[a-z', index + 1) ? `${GAP}{1,4}` : `${GAP}{0,4}`;
}

function pattern(wording: Wording): RegExp {
  let compiled = patterns.get(wording);
  if (!compiled) {
    const source = wording.replace(/\n */g, '').replace(/\[[^\]]*\]|[ #]/g, expand);
    compiled = new RegExp(`${WORD_EDGE}(?:${source})${WORD_EDGE}`, 'gm');
    patterns.set(wording, compiled);
  }
  return compiled;
}

export const says = (plain: string, wording: Wording | undefined) =>
  wording !== undefined && plain.search(pattern(wording)) >= 0;

/** Every match, as offsets into `plain` plus `offset`. `^` and `$` are the edges of a cell. */
export function mentions(plain: string, wording: Wording, offset = 0): Run[] {
  return [...plain.matchAll(pattern(wording))].map((match) => ({
    start: offset + match.index,
    end: offset + match.index + match[0].length,
  }));
}
