import { singleSpaced } from '../../reading/letters';

const MAX_NAME_LENGTH = 80;

/** What is wrong with a typed name by itself, whatever it names. */
export function nameProblem(name: string): string | null {
  const { length } = singleSpaced(name);
  if (length === 0) return 'Type a name.';
  return length > MAX_NAME_LENGTH ? `A name can have up to ${MAX_NAME_LENGTH} characters.` : null;
}

export function refuse(problem: string | null): void {
  if (problem !== null) throw new Error(problem);
}
