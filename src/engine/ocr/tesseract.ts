import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';
import { textToBytes } from '../../utils/bytes';
import type { Grey } from './grey';
import type { Piece, Script } from './OcrModels';

const LANGUAGES: Record<Script, string> = { latin: 'eng', devanagari: 'hin' };
const WORD_LEVEL = '5';

export async function startTesseract(
  script: Script,
  options: Partial<WorkerOptions>,
): Promise<Worker> {
  const worker = await createWorker(LANGUAGES[script], OEM.LSTM_ONLY, {
    ...options,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    // Strips are black on white already, and trying the negative doubles the cost of hard lines.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

export async function readStrip(worker: Worker, strip: Grey): Promise<Piece[]> {
  const { data } = await worker.recognize(toPgm(strip) as Buffer, {}, { text: false, tsv: true });
  return (data.tsv ?? '').split('\n').flatMap((row) => {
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
