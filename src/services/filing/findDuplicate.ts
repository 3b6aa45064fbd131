import { kindFacts } from '../../reading/catalogue';
import type { Duplicate } from '../../types/filing';
import type { Library } from '../../types/library';
import type { Paged } from '../../utils/documents';
import { indexOf } from './libraryIndex';
import { ownNumberOf, type Paper } from './paperFacts';
import {
  detail,
  differ,
  expiry,
  issueDate,
  issuer,
  quotedPolicy,
  share,
  vehicle,
  year,
} from './traits';

export const fingerprintsOf = ({ pages }: Paged) =>
  pages.map(({ rendering }) => rendering?.fingerprint).join();

function hasSameNumber(paper: Paper, other: Paper): boolean {
  // Each month's bill prints the same account number, while an ID may be reprinted any year.
  const period = kindFacts(paper.kind).folder === 'identity' ? [] : [year, detail, issueDate];
  return share(paper, other, [ownNumberOf]) && !differ(paper, other, [expiry, ...period]);
}

/** Catches a paper with no number that comes again as another photo, cropped or filtered. */
const readsTheSame = (paper: Paper, other: Paper) =>
  paper.docType === other.docType &&
  share(paper, other, [issuer, year]) &&
  (share(paper, other, [issueDate]) || share(paper, other, [detail])) &&
  !differ(paper, other, [ownNumberOf, quotedPolicy, vehicle, expiry, detail, issueDate]);

/** `savedId` is the paper's own id, if it is already filed. */
export function findDuplicate(
  draft: Paged,
  paper: Paper,
  library: Library,
  savedId?: string,
): Duplicate | null {
  const index = indexOf(library);
  const peers = index.ofKind(paper.kind).filter(({ personId }) => personId === paper.personId);
  const matches = {
    file: draft.files.flatMap(({ sha256 }) => index.withFile(sha256)),
    pages: index
      .withFirstPage(draft.pages[0]?.rendering?.fingerprint ?? '')
      .filter((other) => fingerprintsOf(other) === fingerprintsOf(draft)),
    number: peers.filter((other) => hasSameNumber(paper, other)),
    details: peers.filter((other) => readsTheSame(paper, other)),
  };
  const found = (['file', 'pages', 'number', 'details'] as const).flatMap((sameBy) =>
    matches[sameBy].filter(({ id }) => id !== savedId).map((document) => ({ document, sameBy })),
  );
  return found.find(({ document }) => document.status !== 'binned') ?? found[0] ?? null;
}
