import type { SourceFile } from '../types/records';
import { useServices } from './useServices';
import { useTask } from './useTask';

export function useDraftPassword(draftId: string, file: SourceFile) {
  const { drafts } = useServices();
  const { run, busy, error } = useTask();

  const unlock = (password: string) =>
    run(async () => {
      const isRight = await drafts.unlock(draftId, file, password);
      if (!isRight) throw new Error('That password did not open it. Try again.');
    });

  return { unlock, busy, error };
}
