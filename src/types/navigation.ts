import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Which documents an export covers. With none of these, all of them. */
export type ExportScope = {
  /** Joined with commas, to fit in a URL. */
  documentIds?: string;
  folderId?: string;
  personId?: string;
  vehicleId?: string;
};

/** Where a new document is meant to go, or which one it renews. */
export type CaptureTarget = {
  personId?: string;
  folderId?: string;
  vehicleId?: string;
  renewsId?: string;
};

export type TabParams = {
  Home: undefined;
  Library:
    | { folderId?: string; personId?: string; vehicleId?: string; shelf?: 'old'; open?: string }
    | undefined;
  Capture: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Onboarding: undefined;
  Camera: CaptureTarget & { draftId: string; retakePageId?: string };
  PageEditor: { draftId: string };
  Crop: { draftId: string; pageId: string };
  Review: { draftId: string };
  Inbox: undefined;
  /** `page` counts from 1. */
  Document: { documentId: string; page?: string };
  Person: { personId: string };
  People: undefined;
  Folders: undefined;
  Vehicles: undefined;
  Vehicle: { vehicleId: string };
  Expiring: undefined;
  Export: ExportScope | undefined;
  ExportTool: ExportScope & { tool: string };
  RecycleBin: undefined;
  Reminders: undefined;
  Locks: undefined;
  Backup: undefined;
  Restore: undefined;
  LibraryCheck: undefined;
  Sync: undefined;
  Join: { code?: string; mode?: 'join' | 'recover' } | undefined;
  Conflict: { documentId: string };
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
