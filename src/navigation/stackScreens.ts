import type { ComponentType } from 'react';

import { BackupScreen } from '../screens/BackupScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { ConflictScreen } from '../screens/ConflictScreen';
import { CropScreen } from '../screens/CropScreen';
import { DocumentScreen } from '../screens/DocumentScreen';
import { ExpiringScreen } from '../screens/ExpiringScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ExportToolScreen } from '../screens/ExportToolScreen';
import { FoldersScreen } from '../screens/FoldersScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { LibraryCheckScreen } from '../screens/LibraryCheckScreen';
import { LocksScreen } from '../screens/LocksScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PageEditorScreen } from '../screens/PageEditorScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecycleBinScreen } from '../screens/RecycleBinScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { VehicleScreen } from '../screens/VehicleScreen';
import { VehiclesScreen } from '../screens/VehiclesScreen';
import type { ScreenProps, StackParams } from '../types/navigation';

export type StackScreenName = Exclude<keyof StackParams, 'Tabs'>;

export interface StackScreen<Name extends StackScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  path: string;
  /** Hides the desktop's side rail too. */
  fullScreen?: boolean;
  beforeOnboarding?: boolean;
}

/** Every screen that covers the tabs, with its URL. */
export const STACK_SCREENS: { [Name in StackScreenName]: StackScreen<Name> } = {
  Onboarding: {
    component: OnboardingScreen,
    path: 'welcome',
    fullScreen: true,
    beforeOnboarding: true,
  },
  Camera: { component: CameraScreen, path: 'scan/:draftId', fullScreen: true },
  PageEditor: { component: PageEditorScreen, path: 'drafts/:draftId/pages' },
  Crop: { component: CropScreen, path: 'drafts/:draftId/pages/:pageId', fullScreen: true },
  Review: { component: ReviewScreen, path: 'drafts/:draftId' },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Document: { component: DocumentScreen, path: 'documents/:documentId' },
  Person: { component: PersonScreen, path: 'people/:personId' },
  People: { component: PeopleScreen, path: 'people' },
  Folders: { component: FoldersScreen, path: 'folders' },
  Vehicles: { component: VehiclesScreen, path: 'vehicles' },
  Vehicle: { component: VehicleScreen, path: 'vehicles/:vehicleId' },
  Expiring: { component: ExpiringScreen, path: 'expiring' },
  Export: { component: ExportScreen, path: 'export' },
  ExportTool: { component: ExportToolScreen, path: 'export/:tool' },
  RecycleBin: { component: RecycleBinScreen, path: 'bin' },
  Reminders: { component: RemindersScreen, path: 'settings/reminders' },
  Locks: { component: LocksScreen, path: 'settings/locks' },
  Backup: { component: BackupScreen, path: 'settings/backup' },
  Restore: { component: RestoreScreen, path: 'restore', beforeOnboarding: true },
  LibraryCheck: { component: LibraryCheckScreen, path: 'settings/check' },
  Sync: { component: SyncScreen, path: 'settings/sync', beforeOnboarding: true },
  Join: { component: JoinScreen, path: 'join', beforeOnboarding: true },
  Conflict: { component: ConflictScreen, path: 'documents/:documentId/conflict' },
  Privacy: { component: PrivacyScreen, path: 'privacy', beforeOnboarding: true },
};
