import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LibraryReport } from '../types/backup';
import type { WorkOptions } from '../types/work';
import { countOf } from '../utils/format';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useTask } from './useTask';

/** Checks the library on arrival, and again after each remedy. */
export function useLibraryCheck() {
  const { backup } = useServices();
  const { attempt, confirm, notify } = useFeedback();
  const navigation = useNavigation();
  const { run, ...task } = useTask();
  const [report, setReport] = useState<LibraryReport | null>(null);
  const strayIds = report?.strayIds ?? [];

  const checkAfter = (remedy?: (options: WorkOptions) => Promise<void>) =>
    run(async (options) => {
      await remedy?.(options);
      setReport(await backup.checkLibrary(options));
    });

  const checkOnArrival = useEffectEvent(checkAfter);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) checkOnArrival();
  }, [isFocused]);

  return {
    ...task,
    report,
    check: () => checkAfter(),

    recoverStrays: () =>
      checkAfter(async (options) => {
        const count = await backup.recoverStrays(strayIds, options);
        if (count === 0) notify('None of these files opens as a picture or a PDF');
        if (!count) return;
        const action = { label: 'Open', onPress: () => navigation.navigate('Inbox') };
        notify(`${countOf(count, 'file')} moved to the inbox`, { action });
      }),

    deleteStrays: () =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Delete ${countOf(strayIds.length, 'stray file')}?`,
          message: 'This cannot be undone. Recover them first if a document of yours is missing.',
          confirmLabel: 'Delete forever',
          destructive: true,
        });
        if (agreed) checkAfter(() => backup.deleteStrays(strayIds));
      }),
  };
}
