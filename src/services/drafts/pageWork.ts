import { PAGE_IMAGE, THUMBNAIL } from '../../constants/pages';
import type { JobOptions } from '../../platform/PageEngine';
import type { Draft, DraftPage } from '../../types/draft';
import { jsonToBytes } from '../../utils/bytes';
import { pageRefOf } from '../../utils/documents';
import { Cancelled } from '../../utils/errors';
import type { Core } from '../core';
import { withNewFiles } from './storeFile';

/** The same for as long as a page would be read the same way. */
export const readingKey = ({ id, framedByUser, recipe }: DraftPage) =>
  JSON.stringify([id, framedByUser && [recipe.crop, recipe.rotation]]);

const renderingKey = ({ id, recipe }: DraftPage) => JSON.stringify([id, recipe]);

/** Stores what was made from a page, unless the user has changed or removed it meanwhile. */
function updatePage(
  { database, drafts }: Core,
  draftId: string,
  isSame: (page: DraftPage) => boolean,
  changeOf: (page: DraftPage) => DraftPage,
) {
  return database.write((transaction) => {
    const draft = drafts.get(transaction, draftId);
    if (!draft?.pages.some(isSame)) throw new Cancelled();
    const pages = draft.pages.map((page) => (isSame(page) ? changeOf(page) : page));
    drafts.put(transaction, { ...draft, pages });
  });
}

/** Reads a page, and gives the step that stores its words: the two fail in different ways. */
export async function readPage(core: Core, draft: Draft, page: DraftPage, options: JobOptions) {
  const { crop, rotation } = page.recipe;
  const { text, framing } = await core.engine.run(
    'readPage',
    { page: pageRefOf(draft, page), framing: page.framedByUser ? { crop, rotation } : null },
    options,
  );

  return () =>
    withNewFiles(core, async (keep) => {
      const wordsId = await keep(jsonToBytes(text));
      await updatePage(
        core,
        draft.id,
        (each) => each.id === page.id && readingKey(each) === readingKey(page),
        (current) => {
          const read = { ...current, wordsId, recipe: { ...current.recipe, ...framing } };
          return renderingKey(read) === renderingKey(current) ? read : { ...read, rendering: null };
        },
      );
    });
}

export async function renderPage(core: Core, draft: Draft, page: DraftPage, options: JobOptions) {
  const source = { page: pageRefOf(draft, page) };
  const [image, thumbnail] = await core.engine.run(
    'renderPage',
    { ...source, recipe: page.recipe, requests: [PAGE_IMAGE, THUMBNAIL] },
    options,
  );
  if (!image || !thumbnail) throw new Error('This page could not be drawn.');
  const fingerprint = await core.engine.run('fingerprintPage', source, options);

  await withNewFiles(core, async (keep) => {
    const rendering = {
      imageId: await keep(image.bytes),
      thumbnailId: await keep(thumbnail.bytes),
      width: image.width,
      height: image.height,
      byteSize: image.bytes.length + thumbnail.bytes.length,
      fingerprint,
    };
    await updatePage(
      core,
      draft.id,
      (each) => each.id === page.id && renderingKey(each) === renderingKey(page),
      (current) => ({ ...current, rendering }),
    );
  });
}
