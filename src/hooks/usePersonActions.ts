import type { Person } from '../types/library';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Each asks what it needs to, makes the change and reports how it went. */
export function usePersonActions() {
  const { people } = useServices();
  const { attempt, confirm, notify, promptText } = useFeedback();

  return {
    add: () =>
      attempt(async () => {
        const name = await promptText({
          title: 'Add a person',
          label: 'Name',
          message: 'Write it as their documents do, so that new ones find this drawer.',
          confirmLabel: 'Add',
          validate: (text) => people.checkName(text),
        });
        if (name !== null) await people.add(name);
      }),

    rename: ({ id, displayName }: Person) =>
      attempt(async () => {
        const name = await promptText({
          title: 'Rename this person',
          label: 'Name',
          message: 'The names of their documents change too.',
          initial: displayName,
          confirmLabel: 'Rename',
          validate: (text) => people.checkName(text, id),
        });
        if (name !== null && name !== displayName) await people.rename(id, name);
      }),

    merge: (from: Person, into: Person) =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Merge into ${into.displayName}?`,
          message:
            `The documents of ${from.displayName} move to the drawer of ${into.displayName}, ` +
            'and take that name. This cannot be undone.',
          confirmLabel: 'Merge',
        });
        if (!agreed) return;
        await people.merge(from.id, into.id);
        notify('The two drawers are now one');
      }),

    remove: ({ id, displayName }: Person, onRemoved?: () => void) =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Remove ${displayName}?`,
          message: 'Only the drawer goes. Their documents stay in your library.',
          confirmLabel: 'Remove',
          destructive: true,
        });
        if (!agreed) return;
        await people.remove(id);
        onRemoved?.();
        notify('Drawer removed');
      }),
  };
}
