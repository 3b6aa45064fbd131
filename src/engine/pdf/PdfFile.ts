import type { Size } from '../../types/geometry';
import { damagedFile } from '../files/refusals';
import { allocate, readFloats, withMemory, type Pdfium } from './pdfium';
import { PdfPage } from './PdfPage';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
/** Some portals send a whole web page after the PDF's last line. */
const LONGEST_TRAILING_JUNK = 512 * 1024;

/** PDFium opens what it can of half a download, and says nothing of the pages that are lost. */
function isCutOff(bytes: Uint8Array): boolean {
  const tail = new TextDecoder('latin1').decode(bytes.subarray(-LONGEST_TRAILING_JUNK));
  return !/%%EOF|startxref/.test(tail.slice(tail.lastIndexOf('endobj') + 1));
}

/** An open PDF. Its memory is PDFium's, so it must be closed. */
export class PdfFile {
  private readonly formInfo: number;
  private readonly form: number;

  /** `null` when the password is wrong. */
  static open(lib: Pdfium, bytes: Uint8Array, password: string): PdfFile | null {
    if (isCutOff(bytes)) throw damagedFile();
    const address = allocate(lib, bytes.length);
    lib.pdfium.HEAPU8.set(bytes, address);
    const handle = lib.FPDF_LoadMemDocument(address, bytes.length, password);
    if (handle) return new PdfFile(lib, handle, address);

    const cause = lib.FPDF_GetLastError();
    lib.pdfium.wasmExports.free(address);
    if (cause === FPDF_ERR_PASSWORD) return null;
    if (cause !== FPDF_ERR_SECURITY) throw damagedFile();
    throw new Error('This PDF is protected in a way that only its issuer’s own app can open.');
  }

  private constructor(
    private readonly lib: Pdfium,
    private readonly handle: number,
    private readonly address: number,
  ) {
    this.formInfo = lib.PDFiumExt_OpenFormFillInfo();
    this.form = lib.PDFiumExt_InitFormFillEnvironment(handle, this.formInfo);
  }

  get pageCount(): number {
    return this.lib.FPDF_GetPageCount(this.handle);
  }

  get isEncrypted(): boolean {
    return this.lib.EPDF_IsEncrypted(this.handle);
  }

  /** In points, without parsing the page's content. */
  pageSize(index: number): Size {
    const [width, height] = readFloats(this.lib, 2, (size) =>
      this.lib.FPDF_GetPageSizeByIndexF(this.handle, index, size),
    );
    if (!width || !height) throw damagedFile();
    return { width, height };
  }

  withPage<Result>(index: number, work: (page: PdfPage) => Result): Result {
    const { lib, form } = this;
    const page = lib.FPDF_LoadPage(this.handle, index);
    if (!page) throw damagedFile();
    lib.FORM_OnAfterLoadPage(page, form);
    try {
      return work(new PdfPage(lib, page, form));
    } finally {
      lib.FORM_OnBeforeClosePage(page, form);
      lib.FPDF_ClosePage(page);
    }
  }

  saveUnlocked(): Uint8Array {
    const { lib, handle } = this;
    const writer = lib.PDFiumExt_OpenFileWriter();
    try {
      lib.EPDF_RemoveEncryption(handle);
      if (!lib.PDFiumExt_SaveAsCopy(handle, writer)) throw damagedFile();
      const byteCount = lib.PDFiumExt_GetFileWriterSize(writer);
      return withMemory(lib, byteCount, (address) => {
        lib.PDFiumExt_GetFileWriterData(writer, address, byteCount);
        return lib.pdfium.HEAPU8.slice(address, address + byteCount);
      });
    } finally {
      lib.PDFiumExt_CloseFileWriter(writer);
    }
  }

  close(): void {
    this.lib.PDFiumExt_ExitFormFillEnvironment(this.form);
    this.lib.PDFiumExt_CloseFormFillInfo(this.formInfo);
    this.lib.FPDF_CloseDocument(this.handle);
    this.lib.pdfium.wasmExports.free(this.address);
  }
}
