// One OCR thread. Each model loads on first use, so a thread pays only for those that it is given.
import { createBirpc } from 'birpc';
import type { OcrModels } from '../ocr/OcrModels';
import { createPaddleModels } from '../ocr/paddle';
import { createWordReader } from '../ocr/tesseract';
import { fetchAsset } from './assets';
import { over } from './workerChannel';

createBirpc<object, OcrModels>(
  { ...createPaddleModels(fetchAsset), readWords: createWordReader(fetchAsset) },
  over(self),
);
