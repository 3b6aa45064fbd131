import { countOf, formatBytes } from '../../src/utils/format';

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1000, '1 KB'],
  [199_400, '199 KB'],
  [999_600, '1 MB'],
  [3_240_000, '3.2 MB'],
  [5_000_000_000, '5 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test('a count takes the singular only for one', () => {
  expect(countOf(1, 'document')).toBe('1 document');
  expect(countOf(1200, 'document')).toBe('1,200 documents');
  expect(countOf(0, 'person', 'people')).toBe('0 people');
});
