const swap = (from: string, to: string) => (character: string) =>
  to[from.indexOf(character)] ?? character;

/** The digit that OCR took for this letter. Any other character stays as it is. */
export const asDigit = swap('OQDILZSGTB', '0001125678');

/** OCR that cannot choose between O and 0 sometimes gives both. */
export const withoutDouble = (code: string) =>
  code.replace(/O(?=0)|(?<=0)O|S(?=5)|(?<=5)S|I(?=1)|(?<=1)I|B(?=8)|(?<=8)B/, '');

export const asLetter = swap('01245678', 'OIZASGZB');
