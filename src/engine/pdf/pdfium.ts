import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule & {
  /** Room for the few numbers that one call gives back through pointers. */
  scratch: number;
};

export async function loadPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  // Without `locateFile` it resolves a URL that it never uses, which throws in a Blob worker.
  const lib = await init({ wasmBinary, locateFile: (name) => name });
  lib.PDFiumExt_Init();
  return { ...lib, scratch: lib.pdfium.wasmExports.malloc(64) };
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
export function readFloats(lib: Pdfium, count: number, write: (address: number) => unknown) {
  const start = lib.scratch / 4;
  lib.pdfium.HEAPF32.fill(0, start, start + count);
  write(lib.scratch);
  const floats: number[] = [];
  for (let at = start; at < start + count; at++) floats.push(lib.pdfium.HEAPF32[at]!);
  return floats;
}

/** For calls that give the length of their text when they are handed no buffer. */
export function readText(lib: Pdfium, write: (address: number, byteCount: number) => number) {
  const byteCount = write(0, 0);
  if (byteCount === 0) return '';
  return withMemory(lib, byteCount, (address) => {
    write(address, byteCount);
    return lib.pdfium.UTF16ToString(address);
  });
}
