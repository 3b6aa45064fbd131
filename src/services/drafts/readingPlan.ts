import { PAGES_FOR_FIRST_PROPOSAL, PAGES_FOR_PROPOSAL } from '../../constants/pages';
import type { Draft, DraftPage, DraftReading } from '../../types/draft';
import { isPresent } from '../../utils/collections';
import { readingKey } from './pageWork';

/** What the reader remembers of a draft. None of it is stored: it follows from the pages. */
export interface ReadingNotes extends Omit<DraftReading, 'progress' | 'settled'> {
  /** The ids of the words that the proposal came from. */
  proposedFrom: string;
  /** The reading keys of pages that failed, or that the user would not wait for. */
  givenUp: ReadonlySet<string>;
}

export const NO_NOTES: ReadingNotes = {
  proposal: null,
  leadingText: '',
  readProblem: null,
  storeProblem: null,
  proposedFrom: '',
  givenUp: new Set(),
};

export interface Step {
  action: 'propose' | 'read' | 'render';
  pages: DraftPage[];
}

// Each step rewrites the whole draft, so a long one is stored many pages at a time.
const MAX_PAGES_PER_STEP = 25;

export const wordsKey = (pages: DraftPage[]) =>
  pages
    .map(({ wordsId }) => wordsId)
    .filter(isPresent)
    .join();

const isUnread = (page: DraftPage, { givenUp }: ReadingNotes) =>
  !page.wordsId && (givenUp.size === 0 || !givenUp.has(readingKey(page)));

/** The pages that a proposal can be made from by now, if any. */
function proposablePages(draft: Draft, notes: ReadingNotes): DraftPage[] | undefined {
  return [PAGES_FOR_PROPOSAL, PAGES_FOR_FIRST_PROPOSAL]
    .map((count) => draft.pages.slice(0, count))
    .find((pages) => !pages.some((page) => isUnread(page, notes)));
}

/** The pages that a name comes from go one at a time, so that it shows early. */
function stepOver(action: Step['action'], due: DraftPage[], draft: Draft): Step | undefined {
  const [first] = due;
  const isLeading = first && draft.pages.indexOf(first) < PAGES_FOR_PROPOSAL;
  return first && { action, pages: due.slice(0, isLeading ? 1 : MAX_PAGES_PER_STEP) };
}

/** The name comes first, then the first page's picture, then the rest. */
export function nextStep(draft: Draft, notes: ReadingNotes): Step | undefined {
  if (notes.storeProblem !== null) return undefined;
  const pages = proposablePages(draft, notes);
  if (pages && wordsKey(pages) !== notes.proposedFrom) return { action: 'propose', pages };

  const unread = draft.pages.filter((page) => isUnread(page, notes));
  const undrawn = draft.pages.filter(({ rendering }) => !rendering);
  const coverIsDue = pages !== undefined && undrawn[0] === draft.pages[0];
  return unread.length > 0 && !coverIsDue
    ? stepOver('read', unread, draft)
    : stepOver('render', undrawn, draft);
}

/** As much of a draft as its name and its thumbnail need. */
export const leadingPart = (draft: Draft): Draft => ({
  ...draft,
  pages: draft.pages.slice(0, PAGES_FOR_PROPOSAL),
});

export function readingOf(draft: Draft, notes: ReadingNotes): DraftReading {
  const { proposedFrom, givenUp, ...shown } = notes;
  const leading = draft.pages.slice(0, PAGES_FOR_PROPOSAL);
  const isProposed =
    !leading.some((page) => isUnread(page, notes)) && wordsKey(leading) === proposedFrom;
  const done = draft.pages.filter((page) => !isUnread(page, notes)).length;
  return {
    ...shown,
    progress: { done, total: draft.pages.length },
    settled: isProposed || notes.storeProblem !== null,
  };
}
