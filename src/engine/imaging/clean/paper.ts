import { UNCROPPED } from '../../../utils/cropping';
import { median } from '../../../utils/numbers';
import { type Colour, medianColour } from '../colour';
import { pointsWithin } from '../homography';
import { inPixels } from '../quad';
import { type Scene, surfaceAt } from '../scene';

const SAMPLES_A_SIDE = 24;

/** The colour of the bare paper where no shadow falls: that of the page's lighter half. */
export function litPaper(scene: Scene): Colour {
  const colours = pointsWithin(inPixels(UNCROPPED, scene), SAMPLES_A_SIDE).map((point) =>
    surfaceAt(scene, point),
  );
  const middle = median(colours.map(({ light }) => light));
  return medianColour(colours.filter(({ light }) => light >= middle));
}
