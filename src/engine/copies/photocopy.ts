import { grayscale, PrintScaling } from 'pdf-lib/cjs';

import type { NamedPaper } from '../../types/copyJobs';
import type { QuarterTurn, Size } from '../../types/geometry';
import type { PageText } from '../../types/page';
import type { Page } from '../../types/records';
import { pageRefOf } from '../../utils/documents';
import { wordsOf } from '../../utils/pdf/addPaper';
import { A4, PdfWriter, scaledToFit } from '../../utils/pdf/PdfWriter';
import { encodeJpeg } from '../files/canvas';
import { resize } from '../imaging/warp';
import type { Job } from '../JobContext';
import type { EngineContext } from '../jobs/EngineContext';
import { countPages } from './countPages';
import {
  hasShapeOf,
  isPortrait,
  longSideOf,
  millimetres,
  onItsSide,
  POINTS_PER_INCH,
  realSize,
} from './paperSizes';
import { withPreviews } from './withPreviews';

const PIXELS_PER_POINT = 300 / POINTS_PER_INCH;
const QUALITY = 0.92;
/** Inside the edge that a printer cannot reach. */
const PRINTABLE: Size = { width: A4.width - millimetres(12), height: A4.height - millimetres(12) };
/** The middles of a front and a back, up from the foot. They leave room to sign below. */
const SLOT_HEIGHTS = [millimetres(221), millimetres(89)];
/** Shows where a white card ends. */
const EDGE = { borderColor: grayscale(0.7), borderWidth: 0.3 };

interface Placement {
  turn: QuarterTurn;
  /** In points. */
  size: Size;
  fit: 'actualSize' | 'uncropped' | 'wholeSheet';
}

function place(paper: NamedPaper, page: Page, text: PageText | null): Placement {
  const { paperSize, files } = paper;
  const sideways = paperSize !== 'sheet' && isPortrait(page.rendering);
  const turn = text?.words.length ? text.turn : sideways ? 90 : 0;
  const picture = turn % 180 === 0 ? page.rendering : onItsSide(page.rendering);
  const wholeSheet: Placement = {
    turn: isPortrait(page.rendering) ? 0 : 270,
    size: scaledToFit(isPortrait(picture) ? picture : onItsSide(picture), PRINTABLE),
    fit: 'wholeSheet',
  };
  if (paperSize === 'sheet') return wholeSheet;

  const real = realSize(paperSize, picture);
  const fits = hasShapeOf(picture, real);
  // An e-card or a flatbed scan is a sheet with the card somewhere on it. A4 has a passport's shape.
  const isWholePdfPage =
    !page.recipe.crop &&
    files.some(({ mediaId, format }) => mediaId === page.fileId && format === 'pdf');
  if (isWholePdfPage && (!fits || (paperSize === 'passport' && sideways))) return wholeSheet;
  return fits
    ? { turn, size: real, fit: 'actualSize' }
    : { turn, size: scaledToFit(picture, real), fit: 'uncropped' };
}

async function draw(
  paper: NamedPaper,
  page: Page,
  { turn, size }: Placement,
  context: EngineContext,
) {
  const wanted = {
    width: Math.round(size.width * PIXELS_PER_POINT),
    height: Math.round(size.height * PIXELS_PER_POINT),
  };
  const recipe = { ...page.recipe, rotation: ((page.recipe.rotation + turn) % 360) as QuarterTurn };
  const pixels = await context.pagePixels(pageRefOf(paper, page), recipe, longSideOf(wanted));
  return (await encodeJpeg(resize(pixels, wanted), QUALITY)).bytes;
}

/** Hands out places on A4 sheets, starting a new sheet when one is full. */
function layOutSheets({ document }: PdfWriter) {
  let freeHeights: number[] = [];
  const addSheet = () => document.addPage([A4.width, A4.height]);

  return {
    closeSheet() {
      freeHeights = [];
    },
    next({ size, fit }: Placement) {
      if (fit === 'wholeSheet' || freeHeights.length === 0) {
        addSheet();
        freeHeights = fit === 'wholeSheet' ? [] : [...SLOT_HEIGHTS];
      }
      const middle = freeHeights.shift() ?? A4.height / 2;
      return {
        sheet: document.getPage(document.getPageCount() - 1),
        area: { ...size, x: (A4.width - size.width) / 2, y: middle - size.height / 2 },
      };
    },
  };
}

export const photocopy: Job<'photocopy', EngineContext> = async ({ papers }, context) => {
  const writer = await PdfWriter.create();
  const sheets = layOutSheets(writer);
  const afterPage = countPages(papers, context);
  let uncropped = 0;

  for (const paper of papers) {
    // A front stays with its back, and single sides filed apart share a sheet.
    if (paper.pages.length > 1) sheets.closeSheet();
    for (const page of paper.pages) {
      const placement = place(paper, page, await wordsOf(page, context.media));
      const { sheet, area } = sheets.next(placement);
      sheet.drawImage(await writer.embedJpeg(await draw(paper, page, placement, context)), area);
      if (placement.fit === 'actualSize') sheet.drawRectangle({ ...area, ...EDGE });
      if (placement.fit === 'uncropped') uncropped += 1;
      await afterPage();
    }
  }
  writer.document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return { ...(await withPreviews(await writer.save(), context)), uncropped };
};
