const swap = (from: string, to: string) => (character: string) =>
  to[from.indexOf(character)] ?? character;

/** The digit that OCR took for this letter. Any other character stays as it is. */
export const asDigit = swap('OQDILZSGB', '000112568');

export const asLetter = swap('01245678', 'OIZASGZB');
