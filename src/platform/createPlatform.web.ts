import type { Platform } from './Platform';
import { createSharedPlatform } from './shared/sharedPlatform';
import { createWebAppUpdates } from './web/webAppUpdates';
import { createWebAuthenticator } from './web/webAuthenticator';
import { createWebBackupFolders } from './web/webBackupFolders';
import { createWebIntake } from './web/webIntake';
import { createWebMediaStore } from './web/webMediaStore';
import { createWebNamingModel } from './web/webNamingModel';
import { createWebNotifier } from './web/webNotifier';
import { createWebPageEngine } from './web/webPageEngine';
import { createWebSharing } from './web/webSharing';
import { createWebSyncPlatform } from './web/webSyncPlatform';
import { createWebTabs } from './web/webTabs';
import { WebViewfinder } from './web/WebViewfinder';

export function createPlatform(): Platform {
  const media = createWebMediaStore();
  return {
    ...createSharedPlatform(),
    tabs: createWebTabs(),
    media,
    engine: createWebPageEngine(media),
    intake: createWebIntake(),
    Viewfinder: WebViewfinder,
    namingModel: createWebNamingModel(),
    sharing: createWebSharing(),
    backupFolders: createWebBackupFolders(),
    authenticator: createWebAuthenticator(),
    notifier: createWebNotifier(),
    sync: createWebSyncPlatform(),
    widget: null,
    updates: createWebAppUpdates(),
    hosts: [],
  };
}
