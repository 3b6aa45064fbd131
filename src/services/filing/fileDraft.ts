import { hasSamePages } from '../../database/followDocument';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { Transaction } from '../../database/Transaction';
import { singleSpaced } from '../../reading/letters';
import { formatPlate, plateKey } from '../../reading/plates';
import type { Draft, DraftPage } from '../../types/draft';
import type { Filing } from '../../types/filing';
import type { DocumentBody, Page } from '../../types/records';
import { textToBytes } from '../../utils/bytes';
import { idOf } from '../../utils/choices';
import { throwIfCancelled } from '../../utils/errors';
import { plainText } from '../../utils/plainText';
import type { Core } from '../core';
import { readPageText } from '../pages/pageService';
import { fingerprintsOf } from './findDuplicate';
import { factsOf } from './paperFacts';

export function addPerson(core: Core, transaction: Transaction, name: string): string {
  const id = core.crypto.newId();
  const displayName = singleSpaced(name);
  const body = { displayName, nameVariants: [displayName], createdAt: core.clock.now() };
  core.records.save(transaction, 'person', id, body);
  return id;
}

/** A vehicle first met on a paper that names no model or owner learns them from a later one. */
function settleVehicle(
  core: Core,
  transaction: Transaction,
  filing: Filing,
  personId: string | null,
) {
  const { records, crypto, clock } = core;
  const { form, proposal } = filing;
  const label = proposal?.vehicleModel?.value ?? '';
  if (form.vehicle === 'none') return null;

  if (form.vehicle === 'new') {
    const id = crypto.newId();
    const registrationNo = formatPlate(plateKey(form.registrationNo));
    records.save(transaction, 'vehicle', id, {
      label,
      registrationNo,
      personId,
      createdAt: clock.now(),
    });
    return id;
  }

  const known = records.get(transaction, form.vehicle.id);
  if (known?.type === 'vehicle' && known.body && records.isOwn(known)) {
    const learnt = { label: known.body.label || label, personId: known.body.personId ?? personId };
    if (learnt.label !== known.body.label || learnt.personId !== known.body.personId) {
      records.update(transaction, 'vehicle', known.id, learnt);
    }
  }
  return form.vehicle.id;
}

/** Names every other year, so that the series holds when one of them is deleted for good. */
function linkEditions(core: Core, transaction: Transaction, id: string, editionId: string | null) {
  const { documents, binned, document } = core.library.whole.getState();
  const others = [...documents, ...binned].filter((each) => each.id !== id);
  const seriesId = document(editionId)?.seriesId;

  for (const { editionIds, ...other } of others) {
    if (other.editable && other.seriesId !== seriesId && editionIds.includes(id)) {
      const kept = editionIds.filter((each) => each !== id);
      core.records.update(transaction, 'document', other.id, { editionIds: kept });
    }
  }
  return others.filter((other) => other.seriesId === seriesId).map((other) => other.id);
}

const isDrawn = (page: DraftPage): page is Page => page.rendering !== null;

async function contentOf({ media, crypto }: Core, draft: Draft) {
  const texts: string[] = [];
  for (const { wordsId } of draft.pages) {
    texts.push(wordsId ? plainText(await readPageText(media, wordsId)) : '');
  }
  const content = fingerprintsOf(draft) || draft.files.map(({ sha256 }) => sha256).join();
  return { text: texts.join('\f'), contentHash: await crypto.sha256(textToBytes(content)) };
}

/** Turns a finished draft into a document, with any new person and vehicle, in one write. */
export async function fileDraft(
  core: Core,
  draftId: string,
  filing: Filing,
  signal?: AbortSignal,
): Promise<string> {
  const { database, drafts, records, texts, clock, region } = core;
  const { form, proposal } = filing;
  const draft = await database.write((transaction) => drafts.require(transaction, draftId));
  const { text, contentHash } = await contentOf(core, draft);
  const id = draft.purpose.type === 'edit' ? draft.purpose.documentId : core.crypto.newId();

  await database.write((transaction) => {
    throwIfCancelled(signal);
    const current = drafts.require(transaction, draftId);
    const { files, pages } = current;
    if (!hasSamePages(current, draft) || !pages.every(isDrawn)) {
      throw new Error('The pages changed while they were being saved. Save again.');
    }
    const saved = documentBodyOf(records.get(transaction, id)) ?? undefined;
    const personId =
      form.person === 'new' ? addPerson(core, transaction, form.owner) : idOf(form.person);
    const keepsLinks = saved && !proposal && !('editionId' in current.edits);
    const body: DocumentBody = {
      originalFilename: files[0]?.name ?? '',
      createdAt: clock.now(),
      binnedAt: null,
      ...saved,
      ...factsOf(form, proposal, region, saved),
      personId,
      folderId: form.folderId,
      vehicleId: settleVehicle(core, transaction, filing, personId),
      policyId: form.policyId,
      editionIds: keepsLinks
        ? saved.editionIds
        : linkEditions(core, transaction, id, form.editionId),
      useOriginalName: form.useOriginalName,
      files,
      pages,
      contentHash,
    };
    drafts.remove(transaction, draftId, body);
    records.save(transaction, 'document', id, body);
    texts.put(transaction, id, text);
  });
  return id;
}
