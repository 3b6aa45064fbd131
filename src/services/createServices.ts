import type { Platform } from '../platform/Platform';
import { createBackupService } from './backup/backupService';
import { createCaptureService } from './capture/captureService';
import { openCore } from './core';
import { DraftReader } from './drafts/DraftReader';
import { createDraftService } from './drafts/draftService';
import { createExportService } from './export/exportService';
import { createFilingService } from './filing/filingService';
import { createInboxService } from './filing/inboxService';
import { createIntakeService } from './intake/intakeService';
import { createBinService } from './library/binService';
import { createDocumentService } from './library/documentService';
import { createFolderService } from './library/folderService';
import { createPersonService } from './library/personService';
import { startPurgingFiles } from './library/purgeFiles';
import { createLockService } from './locks/lockService';
import { createPageService } from './pages/pageService';
import { createReminderService } from './reminders/reminderService';
import { createSearchService } from './search/searchService';
import { createSyncService } from './sync/syncService';
import { createVehicleService } from './vehicles/vehicleService';

/** What hooks can reach. Of the library, that is only the part outside locked drawers. */
export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(platform: Platform) {
  const core = await openCore(platform);
  core.problems.watch(startPurgingFiles(core));

  const drafts = createDraftService(core);
  const reader = new DraftReader(core);
  const filing = createFilingService(core, platform.namingModel, reader);
  const locks = await createLockService(core, platform.authenticator);
  const sync = await createSyncService(core, platform.sync, locks);

  return {
    library: core.library.visible,
    settings: core.settings,
    today: core.today,
    problems: core.problems,
    updates: platform.updates,
    Viewfinder: platform.Viewfinder,
    drafts,
    reader,
    locks,
    pages: createPageService(core),
    capture: createCaptureService(core, drafts),
    filing,
    inbox: createInboxService(core, drafts, reader, filing),
    documents: createDocumentService(core),
    people: createPersonService(core),
    folders: createFolderService(core),
    vehicles: createVehicleService(core),
    bin: createBinService(core, sync.status),
    search: createSearchService(core),
    exports: createExportService(core, platform.sharing),
    reminders: await createReminderService(core, platform),
    backup: await createBackupService(core, platform, locks, drafts),
    sync,
    // After all that can fail, or Retry would leave two of these taking in every dropped file.
    intake: createIntakeService(core, platform.intake, drafts),
  };
}
