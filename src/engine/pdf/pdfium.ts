import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

export async function loadPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  // Without `locateFile` it resolves a URL that it never uses, which throws in a Blob worker.
  const lib = await init({ wasmBinary, locateFile: (name) => name });
  lib.PDFiumExt_Init();
  return lib;
}

export function allocate(lib: Pdfium, byteCount: number): number {
  const address = lib.pdfium.wasmExports.malloc(byteCount);
  if (!address) throw new Error('There is not enough free memory to open this PDF.');
  return address;
}

/** Lends `work` a block of PDFium's memory. */
export function withMemory<Result>(
  lib: Pdfium,
  byteCount: number,
  work: (address: number) => Result,
): Result {
  const address = allocate(lib, byteCount);
  try {
    return work(address);
  } finally {
    lib.pdfium.wasmExports.free(address);
  }
}

/** The floats that a call writes through its pointer arguments. */
export const readFloats = (lib: Pdfium, count: number, write: (address: number) => unknown) =>
  withMemory(lib, count * 4, (address) => {
    lib.pdfium.HEAPU8.fill(0, address, address + count * 4);
    write(address);
    return lib.pdfium.HEAPF32.slice(address / 4, address / 4 + count);
  });

/** For calls that give the length of their text when they are handed no buffer. */
export function readText(lib: Pdfium, write: (address: number, byteCount: number) => number) {
  const byteCount = write(0, 0);
  if (byteCount === 0) return '';
  return withMemory(lib, byteCount, (address) => {
    write(address, byteCount);
    return lib.pdfium.UTF16ToString(address);
  });
}
