import { createPhoneAuthenticator } from './phone/phoneAuthenticator';
import { createPhoneBackupFolders } from './phone/phoneBackupFolders';
import { createPhoneIntake } from './phone/phoneIntake';
import { createPhoneMediaStore } from './phone/phoneMediaStore';
import { createPhoneNamingModel } from './phone/phoneNamingModel';
import { createPhoneNotifier } from './phone/phoneNotifier';
import { createPhonePageEngine } from './phone/phonePageEngine';
import { createPhoneSharing } from './phone/phoneSharing';
import { createPhoneSyncPlatform } from './phone/phoneSyncPlatform';
import { PhoneViewfinder } from './phone/PhoneViewfinder';
import { createPhoneWidget } from './phone/phoneWidget';
import { createSoleTab } from './phone/soleTab';
import type { Platform } from './Platform';
import { createSharedPlatform } from './shared/sharedPlatform';

export function createPlatform(): Platform {
  const media = createPhoneMediaStore();
  const { engine, EngineHost } = createPhonePageEngine(media);
  const { intake, ShareHost } = createPhoneIntake();
  return {
    ...createSharedPlatform(),
    tabs: createSoleTab(),
    media,
    engine,
    intake,
    Viewfinder: PhoneViewfinder,
    namingModel: createPhoneNamingModel(),
    sharing: createPhoneSharing(),
    backupFolders: createPhoneBackupFolders(),
    authenticator: createPhoneAuthenticator(),
    notifier: createPhoneNotifier(),
    sync: createPhoneSyncPlatform(),
    widget: createPhoneWidget(),
    updates: null,
    hosts: [EngineHost, ShareHost],
  };
}
