const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 200 * MEGABYTE;
/** A phone holds a file more than once while it crosses to the page engine. */
export const PHONE_MAX_FILE_BYTES = 50 * MEGABYTE;

export function assertWithinSizeLimit(byteSize: number, maxBytes: number): void {
  if (byteSize <= maxBytes) return;
  const [size, limit] = [byteSize, maxBytes].map((bytes) => Math.ceil(bytes / MEGABYTE));
  throw new Error(`This file is ${size} MB, and the limit is ${limit} MB.`);
}
