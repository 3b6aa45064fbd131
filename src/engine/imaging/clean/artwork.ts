import { quantile, shareOf, thinned } from '../../../utils/numbers';
import { type Colour, colourAt, tintGap } from '../colour';
import { close, dilate } from '../morphology';
import { indexAt, type Plane, planeOf } from '../plane';
import type { Scene } from '../scene';
import { fillHollows } from './hollows';
import { isBare, maskOf, type Region, regionsOf } from './regions';

// Differences in colour, on the log scale.
const PALE_DEPTH = 0.05;
const SOLID_DEPTH = 0.25;
const STRONG_TINT = 0.25;
const TINTED_DEPTH = 0.2;
const DARK_DEPTH = 0.6;
const PICTURE_RANGE = 0.3;
const SLOPE = 0.03;
const STEEP_RIM = 0.06;

/** A printed edge makes most of its step within a pixel; a shadow's edge takes several. */
const CRISPNESS = 0.6;
const PENUMBRA = 5;
const PICTURE_DETAIL = 0.3;
/** A share of the page. More than this is the page's own background. */
const LARGEST_PICTURE = 0.35;
/** Takes in the light letters on a banner. */
const LETTERING_RADIUS = 10;
const SAMPLES = 500;
const FRINGE = 2;

/**
 * A mask of the wide, dark areas that are printed: banners, logos, seals and portraits.
 * A shadow differs from them: it comes in from the border, has the paper's tint and a soft edge.
 */
export function findArtwork({ surface, ink }: Scene, paper: Colour, fingers: Plane): Plane {
  const { light } = surface;
  const filled = fillHollows(light);
  const depthAt = (index: number) => paper.light - light.values[index]!;
  const regionsWhere = (test: (index: number) => boolean) =>
    regionsOf(planeOf(light, (index) => Number(!fingers.values[index] && test(index))));

  const enclosed = (depth: number) =>
    regionsWhere((index) => filled.values[index]! - light.values[index]! > depth);
  const tinted = regionsWhere(
    (index) =>
      depthAt(index) > TINTED_DEPTH && tintGap(colourAt(surface, index), paper) > STRONG_TINT,
  );
  const dark = regionsWhere((index) => depthAt(index) > DARK_DEPTH);
  const printed = [
    ...enclosed(PALE_DEPTH).filter(
      (region) =>
        isPicture(region, light) ||
        (isBare(region, ink, SOLID_DEPTH) && hasCrispRim(region, light)),
    ),
    ...[...enclosed(SOLID_DEPTH), ...tinted].filter(
      (region) => hasSteepRim(region, light) || isPicture(region, light),
    ),
    ...dark.filter((region) => hasCrispRim(region, light) || isPicture(region, light)),
  ];
  const mask = maskOf(light, printed);
  return printed.length > 0 ? dilate(close(mask, LETTERING_RADIUS), FRINGE) : mask;
}

/** A face has many tones, and slopes between them all over. A shadow or a tinted cell is level. */
function isPicture({ members }: Region, light: Plane): boolean {
  if (members.length > LARGEST_PICTURE * light.values.length) return false;
  const samples = thinned(members, SAMPLES);
  const tones = samples.map((index) => light.values[index]!);
  return (
    quantile(tones, 0.95) - quantile(tones, 0.05) > PICTURE_RANGE &&
    shareOf(samples, (index) => stepAt(light, index, 1) > SLOPE) > PICTURE_DETAIL
  );
}

function hasSteepRim({ rim }: Region, light: Plane): boolean {
  return shareOf(rim, (index) => stepAt(light, index, 1) > STEEP_RIM) > 0.5;
}

function hasCrispRim({ rim }: Region, light: Plane): boolean {
  const isCrisp = (index: number) =>
    stepAt(light, index, 1) > Math.max(SLOPE, CRISPNESS * stepAt(light, index, PENUMBRA));
  return shareOf(rim, isCrisp) > 0.5;
}

/** The change in light between the points `reach` pixels either side of a pixel. */
function stepAt(light: Plane, index: number, reach: number): number {
  const x = index % light.width;
  const y = Math.floor(index / light.width);
  const at = (across: number, down: number) => light.values[indexAt(light, x + across, y + down)]!;
  return Math.hypot(at(reach, 0) - at(-reach, 0), at(0, reach) - at(0, -reach));
}
