import type { Folder } from '../types/library';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Each asks what it needs to, makes the change and reports how it went. */
export function useFolderActions() {
  const { folders } = useServices();
  const { attempt, confirm, notify, promptText } = useFeedback();

  return {
    add: () =>
      attempt(async () => {
        const name = await promptText({
          title: 'New folder',
          label: 'Folder name',
          confirmLabel: 'Create',
          validate: (text) => folders.checkName(text),
        });
        if (name !== null) await folders.add(name);
      }),

    rename: (folder: Folder) =>
      attempt(async () => {
        const name = await promptText({
          title: 'Rename this folder',
          label: 'Folder name',
          initial: folder.name,
          confirmLabel: 'Rename',
          validate: (text) => folders.checkName(text, folder.id),
        });
        if (name !== null && name !== folder.name) await folders.rename(folder.id, name);
      }),

    remove: ({ id, name }: Folder) =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Delete ${name}?`,
          message: 'Only the folder goes. Its documents move to Other.',
          confirmLabel: 'Delete folder',
          destructive: true,
        });
        if (!agreed) return;
        await folders.remove(id);
        notify('Folder deleted');
      }),
  };
}
