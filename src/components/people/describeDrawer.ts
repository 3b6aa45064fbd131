import type { Person } from '../../types/library';
import { countOf } from '../../utils/format';

/** A shut drawer does not say how much it holds. */
export const describeDrawer = ({ concealed }: Person, documentCount: number) =>
  concealed ? 'Locked' : countOf(documentCount, 'document');
