import type { CalendarDate } from '../../types/calendar';
import type { DocumentBody, LiveRecord } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { connect } from '../../utils/connect';
import { fieldValue } from '../../utils/documents';

export type Dated = Pick<DocumentBody, 'expiryDate' | 'fields' | 'year' | 'createdAt'>;

const PRINTED_DATES = [
  (document: Dated) => document.expiryDate,
  (document: Dated) => fieldValue(document, 'issue_date'),
  (document: Dated) => document.year,
];

export const startOf = (
  document: Pick<Dated, 'fields' | 'year'>,
  dayIfOnlyYear: string,
): CalendarDate | undefined =>
  fieldValue(document, 'issue_date') ??
  (document.year ? `${document.year}-${dayIfOnlyYear}` : undefined);

/** Oldest first, by the first date that both print. The order of filing only settles a tie. */
export function compareEditions(one: Dated, other: Dated): number {
  for (const dateOf of PRINTED_DATES) {
    const [mine, theirs] = [dateOf(one), dateOf(other)];
    if (mine && theirs && mine !== theirs) return mine < theirs ? -1 : 1;
  }
  return one.createdAt - other.createdAt;
}

/**
 * Follows renewal links to find which documents are years of one paper, and which replaces which.
 * A binned year replaces nothing, so binning a renewal revives the one before it.
 */
export function traceEditions(documents: LiveRecord<DocumentBody>[]) {
  const winners = documents.filter(({ conflictOf }) => !conflictOf);
  const seriesOf = connect(
    winners.flatMap(({ id, body }) => body.editionIds.map((other) => [id, other] as const)),
  );
  const filed = winners.filter(({ body }) => body.binnedAt === null);

  const successors = new Map<string, string>();
  for (const series of groupBy(filed, ({ id }) => seriesOf(id)).values()) {
    series.sort((one, other) => compareEditions(one.body, other.body));
    series.forEach(({ id }, index) => {
      const next = series[index + 1];
      if (next) successors.set(id, next.id);
    });
  }
  return { seriesOf, successorOf: (id: string) => successors.get(id) ?? null };
}
