import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import type { PageRef } from '../../types/engine';
import type { Size } from '../../types/geometry';
import type { FileFormat, PageRecipe } from '../../types/page';
import type { Device, Picture } from '../Device';
import { discard } from '../discard';
import { applyRecipe } from '../imaging/applyRecipe';
import { framedSize } from '../imaging/framing';
import type { Pixels } from '../imaging/pixels';
import { lazy } from '../lazy';
import { PdfFile } from '../pdf/PdfFile';
import { loadPdfium } from '../pdf/pdfium';
import type { PdfPage } from '../pdf/PdfPage';
import type { MediaCalls } from '../protocol';
import { canvasSize, drawBitmap } from './canvas';
import { SIGNATURE_BYTES, sniffFormat } from './format';
import { decodeTiffPage } from './tiff';

/** Small enough that a phone encodes one for the bridge without dropping frames. */
const CHUNK_BYTES = 512 * 1024;
const CACHED_BYTES = 8 * 1024 * 1024;

/** The host's files as bytes, open PDFs and decoded pictures. The latest of each are kept. */
export class SourceFiles {
  private readonly formats = new LRUCache<string, FileFormat>({ max: 1000 });
  // One file of any size may stay, or each page of a large TIFF would fetch it again.
  private readonly contents = new LRUCache<string, Uint8Array<ArrayBuffer>>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ length }) => Math.min(length + 1, CACHED_BYTES),
  });
  private readonly pdfs = new LRUCache<string, PdfFile>({ max: 2, dispose: (pdf) => pdf.close() });
  private readonly pictures = new LRUCache<string, Picture>({
    max: 1,
    dispose: ({ bitmap }) => bitmap.close(),
  });
  // Two jobs can be under way. Under this lock neither evicts what the other is using.
  private readonly lock = new Mutex();
  private readonly pdfium = lazy(() => this.device.pdfiumWasm().then(loadPdfium));

  constructor(
    readonly host: MediaCalls,
    private readonly device: Device,
  ) {}

  /** The start of a file, or by default all of it. */
  async read(mediaId: string, maxLength = Infinity): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = new Uint8Array(Math.min(maxLength, await this.host.mediaSize(mediaId)));
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, bytes.length - offset);
      bytes.set(await this.host.readMedia(mediaId, offset, length), offset);
    }
    return bytes;
  }

  bytes(mediaId: string): Promise<Uint8Array<ArrayBuffer>> {
    return cached(this.contents, mediaId, () => this.read(mediaId));
  }

  formatOf(mediaId: string): Promise<FileFormat> {
    return cached(this.formats, mediaId, () =>
      this.read(mediaId, SIGNATURE_BYTES).then(sniffFormat),
    );
  }

  /** `null` when the password is wrong. The caller closes it. */
  async openPdf(mediaId: string, password: string): Promise<PdfFile | null> {
    return this.openPdfBytes(await this.bytes(mediaId), password);
  }

  async openPdfBytes(bytes: Uint8Array, password = ''): Promise<PdfFile | null> {
    return PdfFile.open(await this.pdfium(), bytes, password);
  }

  /** `work` gets `null` for a PDF that needs a password. */
  withPdf<Result>(mediaId: string, work: (pdf: PdfFile | null) => Result): Promise<Result> {
    return this.lock.runExclusive(async () => {
      const pdf = this.pdfs.get(mediaId) ?? (await this.openPdf(mediaId, ''));
      if (pdf) this.pdfs.set(mediaId, pdf);
      return work(pdf);
    });
  }

  withPdfPage<Result>({ mediaId, index }: PageRef, work: (page: PdfPage) => Result) {
    return this.withPdf(mediaId, (pdf) => {
      if (!pdf) throw new Error('This PDF needs its password before it can be opened.');
      return pdf.withPage(index, work);
    });
  }

  async pageSize(page: PageRef): Promise<Size> {
    const format = await this.formatOf(page.mediaId);
    return format === 'pdf'
      ? this.withPdfPage(page, ({ size }) => size)
      : this.withPicture(page, format, ({ size }) => size);
  }

  async pagePixels(page: PageRef, recipe: PageRecipe, maxSide: number): Promise<Pixels> {
    const scaleFor = (source: Size) => {
      const { width, height } = framedSize(source, recipe);
      return maxSide / Math.max(width, height);
    };
    const format = await this.formatOf(page.mediaId);
    const source = await (format === 'pdf'
      ? this.withPdfPage(page, (open) => open.render(canvasSize(open.size, scaleFor(open.size))))
      : this.withPicture(page, format, ({ bitmap }) =>
          drawBitmap(bitmap, canvasSize(bitmap, Math.min(1, scaleFor(bitmap)))),
        ));
    const isUntouched = !recipe.crop && recipe.rotation === 0 && recipe.filter === 'original';
    if (isUntouched) return source;
    const finished = applyRecipe(source, recipe, maxSide);
    discard(source.data.buffer);
    return finished;
  }

  private withPicture<Result>(
    { mediaId, index }: PageRef,
    format: Exclude<FileFormat, 'pdf'>,
    work: (picture: Picture) => Result,
  ): Promise<Result> {
    const decode = async () => {
      this.pictures.clear();
      const bytes = () => this.bytes(mediaId);
      if (format === 'tiff') return decodeTiffPage((await bytes()).buffer, index);
      return this.device.decodePhoto({ mediaId, format, bytes });
    };
    return this.lock.runExclusive(async () =>
      work(await cached(this.pictures, `${index}:${mediaId}`, decode)),
    );
  }
}

async function cached<Value extends object | string>(
  cache: LRUCache<string, Value>,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  const value = cache.get(key) ?? (await load());
  cache.set(key, value);
  return value;
}
