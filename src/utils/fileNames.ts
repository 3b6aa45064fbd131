import { textToBytes } from './bytes';

/** With a person's and a folder's name before it, a path still fits Windows's 260 characters. */
const MAX_FILE_CHARACTERS = 120;
const MAX_FOLDER_CHARACTERS = 50;
/** File systems allow 255, and a copy's number and an extension may follow. */
const MAX_BYTES = 240;

// Separators, what Windows and memory cards refuse, control characters, halves of a character,
// and the marks that reverse text to disguise an extension.
const SEPARATORS = /[\\/:|]/g;
const FORBIDDEN = /[*?"<>\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const LOOSE_ENDS = /^[\s.~\p{Cf}]+|[\s.~\p{Cf}]+$/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|clock\$|com\d|lpt\d)(?=\s*(\.|$))/i;
const EXTENSIONS = /(\.(pdf|jpe?g|png|webp|hei[cf]|tiff?)[\s.]*)+$/i;

function shorten(text: string, maxCharacters: number): string {
  if (text.length <= Math.min(maxCharacters, MAX_BYTES / 3)) return text;
  const characters = [...text].slice(0, maxCharacters);
  while (textToBytes(characters.join('')).length > MAX_BYTES) characters.pop();
  return characters.join('');
}

function clean(text: string, maxCharacters: number): string {
  const safe = text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(SEPARATORS, '-')
    .replace(FORBIDDEN, '')
    .replace(LOOSE_ENDS, '');
  return shorten(safe, maxCharacters).replace(LOOSE_ENDS, '');
}

const usable = (name: string) => name.replace(WINDOWS_DEVICE, '$1_') || 'Untitled';

/** Any text as one folder name that every file system takes. */
export const cleanFolderName = (text: string) => usable(clean(text, MAX_FOLDER_CHARACTERS));

/** Any title as a file name. From the second `copyNumber` on it ends in " (2)", " (3)". */
export function cleanFileName(title: string, extension: string, copyNumber = 1): string {
  const stem = usable(
    clean(title, MAX_FILE_CHARACTERS).replace(EXTENSIONS, '').replace(LOOSE_ENDS, ''),
  );
  return `${stem}${copyNumber > 1 ? ` (${copyNumber})` : ''}.${extension}`;
}

/** The same for paths that some file system would take for one file. */
export const pathKey = (path: string) => path.normalize('NFC').toUpperCase();

/** The folder is '' at the top. */
export function splitPath(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)];
}

/** Of these paths, the names that lie directly in the folder. */
export const namesIn = (folder: string, paths: string[]) =>
  paths.map(splitPath).flatMap(([parent, name]) => (parent === folder ? name : []));
