import type { Choice } from '../types/draft';

export const idOf = (choice: Choice) => (typeof choice === 'string' ? null : choice.id);

export const choiceOf = (id: string | null | undefined): Choice => (id ? { id } : 'none');

/** A choice as one string, for a picker to compare. */
export const choiceKey = (choice: Choice) => (typeof choice === 'string' ? choice : choice.id);

export const choiceFromKey = (key: string): Choice =>
  key === 'new' || key === 'none' ? key : { id: key };
