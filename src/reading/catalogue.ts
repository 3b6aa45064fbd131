// The app loads this at start-up, so it imports the kinds' data and none of the reader.
import type { KindFacts } from '../types/kind';
import { KNOWN_KINDS } from './kinds/knownKinds';
import { UNKNOWN_KIND } from './kinds/other';

export const KINDS: readonly KindFacts[] = [...KNOWN_KINDS, UNKNOWN_KIND];

const KINDS_BY_ID = new Map(KINDS.map((kind) => [kind.id, kind]));

/** A record from a newer version of the app may name a kind that this one does not know. */
export const kindFacts = (id: string): KindFacts => KINDS_BY_ID.get(id) ?? UNKNOWN_KIND;

const looseSpelling = (text: string) => text.toLowerCase().replace(/[\s.'’-]/g, '');

/** The kind that a typed name means: its label, or an alias that only one kind has. */
export function kindForLabel(text: string): KindFacts | null {
  const isTyped = (name: string) => looseSpelling(name) === looseSpelling(text);
  const [aliased = null, rival] = KINDS.filter(({ aliases }) => aliases.some(isTyped));
  return KINDS.find(({ label }) => isTyped(label)) ?? (rival ? null : aliased);
}
