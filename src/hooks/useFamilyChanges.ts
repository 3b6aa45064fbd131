import type { ConfirmOptions } from '../types/feedback';
import type { WorkOptions } from '../types/work';
import { useFeedback } from './useFeedback';
import { useSyncActions } from './useSync';
import { useTask } from './useTask';

/** The changes that end someone's access. Each asks first, and they share one task. */
export function useFamilyChanges() {
  const { revoke, leave, deleteCloudCopy } = useSyncActions();
  const { attempt, confirm, notify } = useFeedback();
  const task = useTask();

  const perform = (work: (options: WorkOptions) => Promise<void>, notice: string) =>
    task.run(async (options) => {
      await work(options);
      notify(notice);
    });

  const ask = (question: ConfirmOptions, ...change: Parameters<typeof perform>) =>
    attempt(async () => {
      if (await confirm({ ...question, destructive: true })) perform(...change);
    });

  return {
    task,
    stayOut: () => perform(leave, 'Sync is off'),
    cancelInvite: (id: string) => perform(() => revoke({ kind: 'invite', id }), 'Invite cancelled'),
    removeDevice: (id: string, name: string) =>
      ask(
        {
          title: `Remove ${name}?`,
          message:
            'It stops syncing, but keeps the papers that it already has. Any invite or recovery code made on it stops working.',
          confirmLabel: 'Remove',
        },
        () => revoke({ kind: 'device', id }),
        'Device removed',
      ),
    removeMember: (id: string, name: string) =>
      ask(
        {
          title: `Remove ${name}?`,
          message:
            'Their devices stop syncing, but keep the papers that they already have. The documents that they added leave the library, and you will be offered copies.',
          confirmLabel: 'Remove',
        },
        (options) => revoke({ kind: 'member', id }, options),
        `${name} removed`,
      ),
    leave: () =>
      ask(
        {
          title: 'Leave this library?',
          message:
            'All your devices stop syncing, and keep their papers. The documents that you added leave the library, and the others are offered copies.',
          confirmLabel: 'Leave',
        },
        leave,
        'You have left the library',
      ),
    deleteCloudCopy: () =>
      ask(
        {
          title: 'Delete the cloud copy?',
          message:
            'Sync ends for everyone, and recovery codes stop working. Each device keeps the papers that it has. This cannot be undone.',
          confirmLabel: 'Delete',
        },
        deleteCloudCopy,
        'Cloud copy deleted',
      ),
  };
}

export type FamilyChanges = ReturnType<typeof useFamilyChanges>;
