import { type Colour, medianColour } from '../colour';
import { median, spread } from '../numbers';
import { type Scene, surfaceAt } from '../scene';

const SAMPLES_A_SIDE = 24;

/** The colour of the bare paper where no shadow falls: that of the page's lighter half. */
export function litPaper(scene: Scene): Colour {
  const colours = spread(SAMPLES_A_SIDE, 0, scene.height).flatMap((y) =>
    spread(SAMPLES_A_SIDE, 0, scene.width).map((x) => surfaceAt(scene, { x, y })),
  );
  const middle = median(colours.map(({ light }) => light));
  return medianColour(colours.filter(({ light }) => light >= middle));
}
