import type { LibraryDocument } from '../types/library';
import type { TabParams } from '../types/navigation';
import type { LibrarySort } from '../types/settings';
import { sum } from './collections';
import type { Paged } from './documents';

export type LibraryFilter = Omit<NonNullable<TabParams['Library']>, 'open'>;

type Order = (one: LibraryDocument, other: LibraryDocument) => number;

const NEVER = '9999-12-31';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

const ORDERS: Record<LibrarySort, Order> = {
  added: (a, b) => b.createdAt - a.createdAt,
  name: (a, b) => collator.compare(a.displayName, b.displayName),
  year: (a, b) => (b.year ?? 0) - (a.year ?? 0),
  expiry: (a, b) => collator.compare(a.expiryDate ?? NEVER, b.expiryDate ?? NEVER),
};

/** Documents with no year, or no expiry, come last. */
export const sortDocuments = (documents: readonly LibraryDocument[], sort: LibrarySort) =>
  [...documents].sort(ORDERS[sort]);

/** What has been renewed is on the old shelf, and nowhere else. */
export const filterDocuments = (
  documents: readonly LibraryDocument[],
  { folderId, personId, vehicleId, shelf }: LibraryFilter = {},
) =>
  documents.filter(
    (document) =>
      document.status === (shelf === 'old' ? 'superseded' : 'active') &&
      (!folderId || document.folderId === folderId) &&
      (!personId || document.personId === personId) &&
      (!vehicleId || document.vehicleId === vehicleId),
  );

/** Originals and page pictures. An unlocked copy is taken to be as large as its original. */
export const storedSizeOf = ({ files, pages }: Paged) =>
  sum(files.map(({ byteSize, unlockedId }) => byteSize * (unlockedId ? 2 : 1))) +
  sum(pages.map(({ rendering }) => rendering?.byteSize ?? 0));

export const idsOf = (documents: readonly LibraryDocument[]) => documents.map(({ id }) => id);
