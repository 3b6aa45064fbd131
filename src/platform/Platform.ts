import type { ComponentType } from 'react';

import type { ViewfinderProps } from '../types/camera';
import type { AppUpdates } from './AppUpdates';
import type { Authenticator } from './Authenticator';
import type { BackupFolders } from './BackupFolders';
import type { Clock } from './Clock';
import type { Cryptography } from './Cryptography';
import type { Intake } from './Intake';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { MediaStore } from './MediaStore';
import type { NamingModel } from './NamingModel';
import type { Notifier } from './Notifier';
import type { PageEngine } from './PageEngine';
import type { Sharing } from './Sharing';
import type { SyncPlatform } from './SyncPlatform';
import type { Tabs } from './Tabs';
import type { Widget } from './Widget';

/** What every service may need of the device. */
export interface CorePlatform {
  storage: KeyValueStore;
  tabs: Tabs;
  media: MediaStore;
  engine: PageEngine;
  clock: Clock;
  crypto: Cryptography;
  lifecycle: Lifecycle;
  /** An ISO country code. */
  region: string;
}

/** Everything that differs between a phone and a browser. An entry point hands one to the app. */
export interface Platform extends CorePlatform {
  intake: Intake;
  Viewfinder: ComponentType<ViewfinderProps>;
  namingModel: NamingModel | null;
  sharing: Sharing;
  backupFolders: BackupFolders;
  authenticator: Authenticator;
  notifier: Notifier;
  sync: SyncPlatform;
  /** Phones only. */
  widget: Widget | null;
  /** Browsers only: phones update through their stores. */
  updates: AppUpdates | null;
  /** Invisible parts that must stay mounted, under a lock screen too. */
  hosts: ComponentType[];
}
