import type { Tone } from '../../theme/colors';
import type { LibraryDocument } from '../../types/library';
import type { SyncPhase, SyncStatus } from '../../types/sync';
import { countOf } from '../../utils/format';
import type { IconName } from '../common/Icon';

const MAX_NAME_LENGTH = 40;

export const PHASE_LOOKS: Record<SyncPhase, { title: string; icon: IconName; tone: Tone }> = {
  unavailable: { title: 'On this device only', icon: 'lock-closed', tone: 'neutral' },
  off: { title: 'On this device only', icon: 'lock-closed', tone: 'neutral' },
  paused: { title: 'Sync is off', icon: 'cloud-offline', tone: 'neutral' },
  'shut-out': { title: 'Sync has stopped', icon: 'cloud-offline', tone: 'danger' },
  syncing: { title: 'Syncing', icon: 'sync', tone: 'accent' },
  waiting: { title: 'Waiting to sync', icon: 'time', tone: 'warning' },
  attention: { title: 'Sync needs a look', icon: 'warning', tone: 'warning' },
  synced: { title: 'Synced', icon: 'cloud-done', tone: 'success' },
};

/** Empty when nothing is left to travel. */
export const describeBacklog = ({ sendingCount, downloadingCount }: SyncStatus) =>
  [
    sendingCount > 0 && `${countOf(sendingCount, 'change')} to send`,
    downloadingCount > 0 && `${countOf(downloadingCount, 'document')} to download`,
  ]
    .filter(Boolean)
    .join(', ');

export const awaitsChoice = ({ conflictOf, editable }: LibraryDocument) =>
  conflictOf !== null && editable;

export const memberName = (member: { name: string | null }) => member.name ?? 'A family member';

export function checkMemberName(name: string): string | undefined {
  if (!name.trim()) return 'Type the name that your family knows you by.';
  return name.length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} letters or fewer.` : undefined;
}

export const NAME_PROMPT = {
  title: 'What should your family call you?',
  message: 'They see it on the documents that you add.',
  label: 'Your name',
  confirmLabel: 'Save',
  validate: checkMemberName,
};
