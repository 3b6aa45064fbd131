import { PAGE_IMAGE, THUMBNAIL } from '../../constants/pages';
import { schedulePurge } from '../../database/repositories/purgeRepository';
import type { JobOptions, PageEngine } from '../../platform/PageEngine';
import type { Draft, DraftPage } from '../../types/draft';
import { jsonToBytes } from '../../utils/bytes';
import { mediaIdsOf, pageRefOf } from '../../utils/documents';
import { Cancelled } from '../../utils/errors';
import type { Core } from '../core';
import { type Keep, withNewFiles } from './storeFile';

/** Leaves a page as it is if the user has changed it since the engine saw it. */
type PageChange = (current: DraftPage) => DraftPage;

/** What the engine made of a page, still to be stored: the two steps fail in different ways. */
export type PageResult = (keep: Keep) => Promise<PageChange>;

/** The same for as long as a page would be read the same way. */
export const readingKey = ({ id, framedByUser, recipe }: DraftPage) =>
  JSON.stringify([id, framedByUser && [recipe.crop, recipe.rotation]]);

const looksTheSame = (one: DraftPage, other: DraftPage) =>
  JSON.stringify(one.recipe) === JSON.stringify(other.recipe);

export async function readPage(
  engine: PageEngine,
  draft: Draft,
  page: DraftPage,
  options: JobOptions,
): Promise<PageResult> {
  const { crop, rotation } = page.recipe;
  const { text, framing } = await engine.run(
    'readPage',
    { page: pageRefOf(draft, page), framing: page.framedByUser ? { crop, rotation } : null },
    // OCR is slow, and a preview should not wait behind it.
    { ...options, background: true },
  );

  return async (keep) => {
    const wordsId = await keep(jsonToBytes(text));
    return (current) => {
      if (readingKey(current) !== readingKey(page)) return current;
      const read = { ...current, wordsId, recipe: { ...current.recipe, ...framing } };
      return looksTheSame(read, current) ? read : { ...read, rendering: null };
    };
  };
}

export async function renderPage(
  engine: PageEngine,
  draft: Draft,
  page: DraftPage,
  options: JobOptions,
): Promise<PageResult> {
  const source = { page: pageRefOf(draft, page) };
  const [image, thumbnail] = await engine.run(
    'renderPage',
    { ...source, recipe: page.recipe, requests: [PAGE_IMAGE, THUMBNAIL] },
    options,
  );
  if (!image || !thumbnail) throw new Error('It gave no picture.');
  const fingerprint = await engine.run('fingerprintPage', source, options);

  return async (keep) => {
    const rendering = {
      imageId: await keep(image.bytes),
      thumbnailId: await keep(thumbnail.bytes),
      width: image.width,
      height: image.height,
      byteSize: image.bytes.length + thumbnail.bytes.length,
      fingerprint,
    };
    return (current) => (looksTheSame(current, page) ? { ...current, rendering } : current);
  };
}

/** One write for all the results, which go by page id. The files of outdated ones go again. */
export const storeResults = (core: Core, draftId: string, results: Map<string, PageResult>) =>
  withNewFiles(core, async (keep, written) => {
    const changes = new Map<string, PageChange>();
    for (const [pageId, result] of results) changes.set(pageId, await result(keep));

    await core.database.write((transaction) => {
      const draft = core.drafts.get(transaction, draftId);
      if (!draft) throw new Cancelled();
      const changed = {
        ...draft,
        pages: draft.pages.map((page) => changes.get(page.id)?.(page) ?? page),
      };
      const named = new Set(mediaIdsOf(changed));
      core.drafts.put(transaction, changed);
      schedulePurge(
        transaction,
        written.filter((id) => !named.has(id)),
      );
    });
  });
