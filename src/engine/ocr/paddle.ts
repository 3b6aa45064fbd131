import { Mutex } from 'async-mutex';
import { env, InferenceSession, Tensor, type TypedTensor } from 'onnxruntime-web/wasm';
import { bytesToText } from '../../utils/bytes';
import { discard } from '../discard';
import { lazy } from '../lazy';
import { createGrey, type Grey } from './grey';
import { DETECTOR_STRIDE, type LoadAsset, type OcrModels, type Piece } from './OcrModels';

type Floats = TypedTensor<'float32'>;
type PaddleModels = Omit<OcrModels, 'readWords'>;

const DETECTOR_MEANS = [0.485, 0.456, 0.406];
const DETECTOR_DEVIATIONS = [0.229, 0.224, 0.225];
const ERRORS_ONLY = 3;
const ANGLE_WIDTH = 192;
const NARROWEST_INPUT = 64;

export function createPaddleModels(load: LoadAsset): PaddleModels {
  const runtime = new Mutex();
  const runtimeWasm = lazy(() => load('onnxruntime.wasm'));

  function model(name: string) {
    const session = lazy(async () => {
      const [wasmBinary, weights] = await Promise.all([runtimeWasm(), load(name)]);
      // More threads would need headers that a plain static server does not send.
      Object.assign(env.wasm, { wasmBinary, numThreads: 1 });
      const ready = await InferenceSession.create(weights, { logSeverityLevel: ERRORS_ONLY });
      discard(weights, wasmBinary);
      return ready;
    });
    return <Result>(
      input: Floats,
      read: (values: Float32Array, dims: readonly number[]) => Result,
    ) =>
      runtime.runExclusive(async () => {
        const ready = await session();
        const outputs = await ready.run({ [ready.inputNames[0]!]: input });
        const output = outputs[ready.outputNames[0]!] as Floats;
        const result = read(output.data, output.dims);
        discard(input.data.buffer, output.data.buffer);
        return result;
      });
  }
  const detect = model('detector.onnx');
  const classify = model('angle.onnx');
  const recognise = model('recogniser.onnx');
  const alphabet = lazy(async () =>
    latinClasses(bytesToText(new Uint8Array(await load('alphabet.txt')))),
  );

  return {
    mapText: (page) =>
      detect(pageTensor(page), (beliefs, [, , , wide = 0]) => {
        const map = createGrey(page.width, page.height);
        for (let y = 0, at = 0; y < map.height; y++) {
          for (let x = 0; x < map.width; x++) map.data[at++] = beliefs[y * wide + x]! * 255;
        }
        return map;
      }),
    upsideDown: (strips) =>
      Promise.all(
        strips.map((strip) =>
          classify(stripTensor(strip, ANGLE_WIDTH), ([, chance = 0]) => chance),
        ),
      ),
    async readCharacters(strip) {
      const width = Math.max(NARROWEST_INPUT, 8 * Math.ceil(strip.width / 8));
      const classes = await alphabet();
      return recognise(stripTensor(strip, width), (chances, [, steps = 0]) =>
        decode(chances, steps, width, classes),
      );
    },
  };
}

/** Three colour planes, padded to the stride by repeating the last row and column. */
function pageTensor({ data, width, height }: Grey): Floats {
  const [wide, tall] = [width, height].map(
    (side) => Math.ceil(side / DETECTOR_STRIDE) * DETECTOR_STRIDE,
  ) as [number, number];
  const values = new Float32Array(3 * wide * tall);
  for (let plane = 0, to = 0; plane < 3; plane++) {
    const gain = 1 / 255 / DETECTOR_DEVIATIONS[plane]!;
    const offset = DETECTOR_MEANS[plane]! / DETECTOR_DEVIATIONS[plane]!;
    for (let y = 0; y < tall; y++) {
      const row = Math.min(y, height - 1) * width;
      for (let x = 0; x < wide; x++) {
        values[to++] = data[row + Math.min(x, width - 1)]! * gain - offset;
      }
    }
  }
  return new Tensor(values, [1, 3, tall, wide]);
}

function stripTensor({ data, width, height }: Grey, wide: number): Floats {
  const plane = wide * height;
  const values = new Float32Array(3 * plane);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < Math.min(width, wide); x++)
      values[y * wide + x] = data[y * width + x]! / 127.5 - 1;
  }
  values.copyWithin(plane, 0, plane).copyWithin(2 * plane, 0, plane);
  return new Tensor(values, [1, 3, height, wide]);
}

type CharacterClass = [index: number, text: string];

/** The model also knows 6,000 Chinese characters, which it would see in every smudge. */
function latinClasses(alphabet: string): CharacterClass[] {
  const classes = ['', ...alphabet.trimEnd().split(/\r?\n/), ' '];
  return [...classes.entries()].filter(([, text]) => /^[ -~]?$/.test(text));
}

/** Takes the likeliest class at each step, and joins repeats that no blank divides. */
function decode(
  chances: Float32Array,
  steps: number,
  width: number,
  classes: CharacterClass[],
): Piece[] {
  const classCount = chances.length / steps;
  const pieces: Piece[] = [];
  let previous = '';
  for (let step = 0; step < steps; step++) {
    const chanceOf = ([index]: CharacterClass) => chances[step * classCount + index]!;
    const best = classes.reduce((a, b) => (chanceOf(b) > chanceOf(a) ? b : a));
    const [text, confidence] = [best[1], chanceOf(best)];
    const [left, right] = [(step * width) / steps, ((step + 1) * width) / steps];
    const last = pieces.at(-1);
    if (text && last && text === previous) {
      Object.assign(last, { right, confidence: Math.max(last.confidence, confidence) });
    } else if (text) {
      pieces.push({ text, left, right, confidence });
    }
    previous = text;
  }
  return pieces;
}
