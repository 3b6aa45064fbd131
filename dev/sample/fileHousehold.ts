import type { Services } from '../../src/services/createServices';
import type { WorkOptions } from '../../src/types/work';
import { householdPapers } from './household';
import { typeset } from './typeset';

/** Takes each sample paper through the real reading, and files it as the app proposes. */
export async function fileHousehold(
  { drafts, reader, inbox, filing }: Services,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  const papers = Object.entries(householdPapers());
  for (const [done, [name, lines]] of papers.entries()) {
    onProgress?.({ done, total: papers.length });
    const id = drafts.newId();
    const bytes = await typeset([lines]);
    const file = { name, byteSize: bytes.length, read: () => Promise.resolve(bytes) };
    await drafts.addFile({ id, purpose: { type: 'new' }, stage: 'inbox' }, file, signal);
    await reader.finish(id, { signal });
    const item = inbox.items.getState().find(({ draft }) => draft.id === id);
    if (item) await filing.save(id, item.filing);
  }
}
