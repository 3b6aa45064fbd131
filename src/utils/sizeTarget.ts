const SIZE = /^(\d{1,3}(?:,\d{2,3})*,\d{3}|\d+(?:\.\d+)?|\.\d+)\s*(kb?|mb?)?$/i;
const SMALLEST_BYTES = 5000;
const LARGEST_BYTES = 200_000_000;

/** "300", "300 KB" or "1.5 MB". A bare number is KB, and a KB is 1,000 bytes. */
export function parseSizeTarget(text: string): { maxBytes: number } | { error: string } {
  const [, amount, unit = 'k'] = SIZE.exec(text.trim()) ?? [];
  if (amount === undefined) return { error: 'Type a size such as 300 KB or 1.5 MB.' };
  const maxBytes = Math.round(Number(amount.replace(/,/g, '')) * (/m/i.test(unit) ? 1e6 : 1e3));
  return maxBytes >= SMALLEST_BYTES && maxBytes <= LARGEST_BYTES
    ? { maxBytes }
    : { error: 'Choose a size from 5 KB to 200 MB.' };
}
