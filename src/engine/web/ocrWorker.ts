// One OCR thread. Each model loads on first use, so a thread pays only for those that it is given.
import { createBirpc } from 'birpc';
import type { OcrModels } from '../ocr/OcrModels';
import { createPaddleModels } from '../ocr/paddle';
import { createWordReader } from '../ocr/tesseract';
import { over } from '../workerChannel';
import { fetchAsset } from './assets';

createBirpc<object, OcrModels>(
  { ...createPaddleModels(fetchAsset), readWords: createWordReader(fetchAsset) },
  over(self),
);
