import { hueFor, type Tone } from '../../theme/colors';
import type { BuiltInFolderKind } from '../../types/kind';
import type { IconName } from '../common/Icon';

interface FolderLook {
  icon: IconName;
  tone: Tone;
}

const BUILT_IN_LOOKS: Partial<Record<string, FolderLook>> = {
  identity: { icon: 'id-card', tone: 'indigo' },
  education: { icon: 'school', tone: 'violet' },
  finance: { icon: 'wallet', tone: 'green' },
  insurance: { icon: 'shield-checkmark', tone: 'sky' },
  property_vehicle: { icon: 'home', tone: 'amber' },
  medical: { icon: 'medkit', tone: 'red' },
  employment: { icon: 'briefcase', tone: 'cyan' },
  registration: { icon: 'ribbon', tone: 'pink' },
  other: { icon: 'file-tray-full', tone: 'neutral' },
} satisfies Record<BuiltInFolderKind, FolderLook>;

export const folderLook = (folderId: string): FolderLook =>
  BUILT_IN_LOOKS[folderId] ?? { icon: 'folder', tone: hueFor(folderId) };
