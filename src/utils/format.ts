const UNITS = ['KB', 'MB', 'GB'];

/** "1 document", "1,200 documents". */
export const countOf = (count: number, singular: string, plural = `${singular}s`) =>
  `${count.toLocaleString('en-IN')} ${count === 1 ? singular : plural}`;

/** 1 KB is 1,000 bytes: the stricter reading of an upload portal's limit. */
export function formatBytes(bytes: number): string {
  if (bytes < 1000) return countOf(bytes, 'byte');
  let size = bytes / 1000;
  let unit = 0;
  while (Math.round(size) >= 1000 && unit < UNITS.length - 1) {
    size /= 1000;
    unit += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
