import { createCaptureService } from '../../src/services/capture/captureService';
import { DraftReader } from '../../src/services/drafts/DraftReader';
import { createDraftService } from '../../src/services/drafts/draftService';
import { createFilingService } from '../../src/services/filing/filingService';
import { createInboxService } from '../../src/services/filing/inboxService';
import { createIntakeService } from '../../src/services/intake/intakeService';
import { paper, scriptedEngine } from './scriptedEngine';
import { openTestCore, settle, testPlatform } from './testCore';

/** The services from intake to a saved document, over an engine that reads `paper` files. */
export async function openFilingDesk(device = testPlatform(), model = null) {
  const core = await openTestCore({ ...device, engine: scriptedEngine(device.media) });
  const drafts = createDraftService(core);
  const reader = new DraftReader(core);
  const filing = createFilingService(core, model, reader);
  const inbox = createInboxService(core, drafts, reader, filing);
  let arrive;
  const intake = createIntakeService(
    core,
    { maxFileBytes: 1_000_000, onArrival: (listener) => (arrive = listener) },
    drafts,
  );

  /** Gives the ids of the new drafts, once they are read. */
  async function drop(...contents) {
    core.clock.advance(1);
    await arrive(contents.map(paper));
    await settle();
    return intake.state.getState().arrivals.at(-1).draftIds;
  }
  const review = (draftId) => inbox.items.getState().find(({ draft }) => draft.id === draftId);
  const suggest = async (content) => review((await drop(content))[0]).filing;
  async function save(draftId, edits = {}) {
    await drafts.keepEdits(draftId, edits);
    const id = await filing.save(draftId, review(draftId).filing);
    return core.library.whole.getState().document(id);
  }
  const file = async (content, edits) => save((await drop(content))[0], edits);

  return {
    core,
    drafts,
    reader,
    filing,
    inbox,
    intake,
    capture: createCaptureService(core, drafts),
    drop,
    review,
    suggest,
    save,
    file,
  };
}
