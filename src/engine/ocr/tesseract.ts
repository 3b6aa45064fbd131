import { relaxedSimd } from 'wasm-feature-detect';
import { textToBytes } from '../../utils/bytes';
import { discard } from '../discard';
import { lazy } from '../lazy';
import type { Grey } from './grey';
import type { LoadAsset, OcrModels, Piece } from './OcrModels';

const LSTM_ONLY = 1;
const SINGLE_LINE = 7;
const WORD_LEVEL = '5';

const BUILDS = {
  simd: () => import('tesseract.js-core/tesseract-core-simd-lstm.js'),
  relaxedsimd: () => import('tesseract.js-core/tesseract-core-relaxedsimd-lstm.js'),
};

/** The core of tesseract.js, because its wrapper takes a thread and 50 MB for each language. */
export function createWordReader(load: LoadAsset): OcrModels['readWords'] {
  const core = lazy(async () => {
    const build = (await relaxedSimd()) ? 'relaxedsimd' : 'simd';
    const [module, wasmBinary] = await Promise.all([
      BUILDS[build](),
      load(`tesseract-${build}.wasm`),
    ]);
    return module.default({ wasmBinary }).finally(() => discard(wasmBinary));
  });

  const readerOf = (language: string) =>
    lazy(async () => {
      const [{ FS, TessBaseAPI }, data] = await Promise.all([
        core(),
        load(`${language}.traineddata`),
      ]);
      const reader = new TessBaseAPI();
      reader.SetVariable('debug_file', '/dev/null');
      FS.writeFile(`/${language}.traineddata`, new Uint8Array(data), { canOwn: true });
      if (reader.Init('/', language, LSTM_ONLY) !== 0)
        throw new Error('Paperkin’s text reader could not start.');
      FS.unlink(`/${language}.traineddata`);
      discard(data);
      reader.SetPageSegMode(SINGLE_LINE);
      reader.SetVariable('user_defined_dpi', '300');
      // Strips are black on white already, and trying the negative doubles the cost of hard lines.
      reader.SetVariable('tessedit_do_invert', '0');
      return reader;
    });
  const readers = { latin: readerOf('eng'), devanagari: readerOf('hin') };

  return async (strip, script) => {
    const [{ FS }, reader] = await Promise.all([core(), readers[script]()]);
    FS.writeFile('/input', toPgm(strip));
    if (reader.SetImageFile() !== 0)
      throw new Error('There is not enough free memory to read this page.');
    reader.Recognize(null);
    return wordsOf(reader.GetTSVText(0));
  };
}

function wordsOf(table: string): Piece[] {
  return table.split('\n').flatMap((row) => {
    const [level, , , , , , left, , width, , confidence, word = ''] = row.split('\t');
    const text = word.trim();
    if (level !== WORD_LEVEL || !text) return [];
    return {
      text,
      left: Number(left),
      right: Number(left) + Number(width),
      confidence: Number(confidence) / 100,
    };
  });
}

function toPgm({ data, width, height }: Grey): Uint8Array {
  const header = textToBytes(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
