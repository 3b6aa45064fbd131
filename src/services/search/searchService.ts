import type { Library, LibraryDocument } from '../../types/library';
import type { FoundNumber, Searcher } from '../../types/search';
import { chunk } from '../../utils/collections';
import { fold, holds, termsOf } from '../../utils/searchKey';
import type { Core } from '../core';
import { askedNumber, kindsNamedBy } from './askedNumber';
import { headingKeyOf } from './headingKeys';
import { findSnippet } from './snippet';

const POINTS = { namedKind: 100, termInHeading: 10, givenName: 5, current: 1 };
const HEADINGS_PER_PAUSE = 250;

export function createSearchService({ library, texts, clock }: Core) {
  /** Loads what a search scans. It follows every later change by itself. */
  async function open(): Promise<Searcher> {
    const bodyKeys = await texts.loadSearchKeys();
    const atOpening = library.visible.getState();
    for (const batch of chunk(atOpening.documents, HEADINGS_PER_PAUSE).slice(1)) {
      await new Promise<void>((resume) => clock.after(0, resume));
      for (const document of batch) headingKeyOf(document, atOpening);
    }

    /** Documents that hold every word of the query: best first, then newest first. */
    function find(shelves: Library, query: string): LibraryDocument[] {
      const terms = termsOf(query).sort((one, other) => other.text.length - one.text.length);
      if (terms.length === 0) return [];
      const kinds = kindsNamedBy(terms);
      // A father's name is often in his children's, and "anil pan" means his own card.
      const named = shelves.people.filter(({ displayName }) =>
        terms.some(({ text }) => fold(displayName).startsWith(text)),
      );
      const bodies = bodyKeys.getState();

      const found: { document: LibraryDocument; points: number }[] = [];
      for (const document of shelves.documents) {
        const heading = headingKeyOf(document, shelves);
        const body = bodies.get(document.id) ?? '';
        const elsewhere = terms.filter((term) => !holds(heading, term));
        if (!elsewhere.every((term) => holds(body, term))) continue;
        const points =
          (named.some(({ id }) => id === document.personId) ? POINTS.givenName : 0) +
          (terms.length - elsewhere.length) * POINTS.termInHeading +
          (kinds.has(document.kind) ? POINTS.namedKind : 0) +
          (document.status === 'active' ? POINTS.current : 0);
        found.push({ document, points });
      }
      return found.sort((one, other) => other.points - one.points).map(({ document }) => document);
    }

    function numberFor(document: LibraryDocument, query: string): FoundNumber | null {
      const terms = termsOf(query);
      return askedNumber(document, terms, kindsNamedBy(terms).has(document.kind));
    }

    /** Shows first what the name does not. */
    async function snippetFor(document: LibraryDocument, query: string) {
      const heading = headingKeyOf(document, library.visible.getState());
      const body = bodyKeys.getState().get(document.id) ?? '';
      const terms = termsOf(query)
        .filter((term) => holds(body, term))
        .sort((one, other) => Number(holds(heading, one)) - Number(holds(heading, other)));
      return terms.length > 0 ? findSnippet((await texts.read(document.id)) ?? '', terms) : null;
    }

    return { find, numberFor, snippetFor };
  }

  return { open };
}
