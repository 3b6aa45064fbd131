import { fromByteArray } from 'base64-js';

import type { Sharing } from '../../platform/Sharing';
import { kindFacts } from '../../reading/catalogue';
import type { CopyFormat, MadeCopy, NamedPaper, Reduction } from '../../types/copyJobs';
import type { CopyChoices, CopyOutcome, CopyRequest, FinishedCopy } from '../../types/export';
import type { LibraryDocument } from '../../types/library';
import type { WorkOptions } from '../../types/work';
import { sum } from '../../utils/collections';
import { documentsIn, scopeTitle } from '../../utils/exportScope';
import { cleanFileName } from '../../utils/fileNames';
import { countOf, formatBytes } from '../../utils/format';
import type { Core } from '../core';
import { uneditedPdfId } from './documentPdf';
import { estimatedBytes, plainFilesOf, withPaths } from './plainFiles';
import { usableDocuments } from './usableDocuments';
import { assertFitsInZip, writeZip } from './writeZip';

/** A PDF is put together in memory. */
const MAX_COMBINED_BYTES = 200_000_000;
const MAX_REDRAWN_PAGES = 200;
const STORED_PREVIEWS = 3;

const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
};

/** What every tool works from. */
interface Order {
  core: Core;
  sharing: Sharing;
  title: string;
  documents: LibraryDocument[];
  warnings: string[];
  options: WorkOptions;
}

type ChoicesOf<Tool> = Extract<CopyChoices, { tool: Tool }>;

const percent = (share: number) => `${Math.round(share * 100)}%`;

function describe(reduction: Reduction | null): string {
  if (!reduction) return 'fits with no loss of quality';
  const quality = `quality ${percent(reduction.quality)}`;
  return reduction.scale < 1 ? `${quality}, scaled to ${percent(reduction.scale)}` : quality;
}

const paperOf = ({ displayName, kind, files, pages }: LibraryDocument): NamedPaper => ({
  title: displayName,
  paperSize: kindFacts(kind).paperSize,
  files,
  pages,
});

function chosenPages(documents: LibraryDocument[], pageIds: string[] | null): NamedPaper[] {
  const papers = documents
    .map(paperOf)
    .map((paper) => ({
      ...paper,
      pages: paper.pages.filter(({ id }) => pageIds?.includes(id) ?? true),
    }))
    .filter(({ pages }) => pages.length > 0);
  if (papers.length === 0) throw new Error('Choose at least one page that is on this device.');
  if (sum(papers.map(({ pages }) => pages.length)) > MAX_REDRAWN_PAGES) {
    throw new Error(`This copy can hold up to ${MAX_REDRAWN_PAGES} pages. Choose fewer.`);
  }
  return papers;
}

async function finish(
  { sharing, title, warnings }: Order,
  { bytes, pageCount, previews }: MadeCopy,
  remark: string,
  format: CopyFormat = 'pdf',
): Promise<FinishedCopy> {
  const { extension, mimeType } = FILE_TYPES[format];
  const pages = previews.map(({ bytes: jpeg, width, height }) => ({
    width,
    height,
    uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}`,
  }));
  return {
    file: await sharing.stage({ name: cleanFileName(title, extension), mimeType, bytes }),
    summary: `${countOf(pageCount, 'page')} · ${remark}`,
    warnings,
    preview: { pages, pageCount },
  };
}

async function photocopy(order: Order, { pageIds, paperSize }: ChoicesOf<'photocopy'>) {
  const papers = chosenPages(order.documents, pageIds).map((paper) => ({
    ...paper,
    paperSize: paperSize ?? paper.paperSize,
  }));
  const copy = await order.core.engine.run('photocopy', { papers }, order.options);
  const warnings = [...order.warnings];
  if (copy.uncropped > 0) {
    warnings.push(
      `${countOf(copy.uncropped, 'page is', 'pages are')} not the shape of this paper, and will not print at actual size. Crop to its edges under Edit, or choose another size.`,
    );
  }
  return finish({ ...order, warnings, title: `Photocopy – ${order.title}` }, copy, 'A4 at 300 dpi');
}

/** A PDF that already fits is left alone, so that its signature holds. */
async function alreadyFitting({ media }: Core, [paper, another]: NamedPaper[], maxBytes: number) {
  const storedId = paper && !another && uneditedPdfId(paper);
  if (!storedId || ((await media.size(storedId)) ?? Infinity) > maxBytes) return null;
  const previews = [];
  for (const { rendering } of paper.pages.slice(0, STORED_PREVIEWS)) {
    if ((await media.size(rendering.imageId)) === null) break;
    previews.push({ ...rendering, bytes: await media.get(rendering.imageId) });
  }
  return { bytes: await media.get(storedId), pageCount: paper.pages.length, previews };
}

async function compress(order: Order, { pageIds, format, maxBytes }: ChoicesOf<'compress'>) {
  const papers = chosenPages(order.documents, pageIds);
  const original = format === 'pdf' && (await alreadyFitting(order.core, papers, maxBytes));
  if (original) return finish(order, original, 'already fits, so it is unchanged');

  const copy = await order.core.engine.run('compress', { papers, format, maxBytes }, order.options);
  if ('smallestBytes' in copy) return { ...copy, maxBytes };
  return finish(order, copy, describe(copy.reduction), format);
}

async function combine(order: Order) {
  if (sum(order.documents.map(estimatedBytes)) > MAX_COMBINED_BYTES) {
    throw new Error(
      `One PDF can hold up to ${formatBytes(MAX_COMBINED_BYTES)}. Choose fewer documents, or make a ZIP.`,
    );
  }
  const papers = order.documents.map(paperOf);
  return finish(
    order,
    await order.core.engine.run('combine', { papers }, order.options),
    'with an index',
  );
}

async function zip({
  core,
  sharing,
  title,
  documents,
  warnings,
  options,
}: Order): Promise<FinishedCopy> {
  const entries = withPaths(
    plainFilesOf(core.media, core.library.visible.getState(), documents, 'pdf'),
  );
  assertFitsInZip(entries.length, sum(documents.map(estimatedBytes)));
  const file = await sharing.stageStream(
    { name: cleanFileName(title, 'zip'), mimeType: 'application/zip' },
    (append) => writeZip(entries, append, { ...options, now: core.clock.now() }),
  );
  return {
    file,
    summary: countOf(entries.length, 'PDF'),
    warnings,
    preview: { paths: entries.map(({ path }) => path).sort() },
  };
}

/** Only ever from the visible library: nothing of a shut drawer can get into a copy. */
export async function makeCopy(
  core: Core,
  sharing: Sharing,
  request: CopyRequest,
  options: WorkOptions,
): Promise<CopyOutcome> {
  const library = core.library.visible.getState();
  const inScope = documentsIn(library, request.scope);
  const only = request.tool !== 'zip' && inScope.length === 1 ? inScope[0] : undefined;
  const title = only?.displayName ?? scopeTitle(library, request.scope, inScope);
  const order = {
    core,
    sharing,
    title,
    options,
    ...(await usableDocuments(core.media, inScope, request.tool, options.signal)),
  };
  switch (request.tool) {
    case 'photocopy':
      return photocopy(order, request);
    case 'compress':
      return compress(order, request);
    case 'combine':
      return combine(order);
    case 'zip':
      return zip(order);
  }
}
