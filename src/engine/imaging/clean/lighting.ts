import { fromLogLevel } from '../colour';
import { erode } from '../morphology';
import { blur, type Plane, planeOf } from '../plane';

/** Artwork takes its light from the paper close by, or from further off where none is close. */
const NEAR = 12;
const FAR = 150;
const FAR_WEIGHT = 0.05;
/** With no paper in reach at all, this leaves the light at full white and the picture as it is. */
const WHITE_WEIGHT = 1e-4;

/** The level, 0 to 255, that bare paper would show at each pixel. */
export function estimateLighting(light: Plane, artwork: Plane): Plane {
  const bare = planeOf(light, (index) => 1 - artwork.values[index]!);
  const bareLight = planeOf(light, (index) => bare.values[index]! * light.values[index]!);
  const weights = gather(bare);
  const sums = gather(bareLight);
  const lighting = planeOf(light, (index) =>
    fromLogLevel(
      bare.values[index]
        ? light.values[index]!
        : sums.values[index]! / (weights.values[index]! + WHITE_WEIGHT),
    ),
  );
  // Widening the shadows a little keeps their edges from showing as pencil lines.
  return blur(erode(lighting, 1), 1);
}

function gather(plane: Plane): Plane {
  const near = blur(plane, NEAR);
  const far = blur(plane, FAR);
  return planeOf(plane, (index) => near.values[index]! + FAR_WEIGHT * far.values[index]!);
}
