import type { Point } from '../../../types/geometry';
import { distance, insetFrom, type Side } from '../quad';
import type { Edges } from './edges';

/** Edge pixels that lie on one straight line. */
interface Run {
  points: Point[];
  span: Side;
  weight: number;
}

const SHORTEST_RUN = 8;
/** The contrast at which a pixel adds half as much to a line's weight as the boldest can. */
const BOLD_CONTRAST = 0.1;
const MOST_RUNS = 400;
const MOST_LINES = 60;
/** Cosine of the widest turn within a run. */
const SAME_DIRECTION = Math.cos((14 * Math.PI) / 180);
/** Pixels that a run's ends may lie off a line and still be part of it. */
const SAME_LINE = 2;
/** The gap that a run may jump to join a line, in its own lengths. */
const WIDEST_GAP = 3;

/** The most prominent straight edges, each joined up across fingers, glare and other gaps. */
export function findLines(edges: Edges): Side[] {
  const lines: Run[] = [];
  for (const run of heaviest(traceRuns(edges), MOST_RUNS)) {
    if (!lines.some((line) => absorb(line, run))) lines.push(run);
  }
  return heaviest(lines, MOST_LINES).map(({ span }) => span);
}

function heaviest(runs: Run[], count: number): Run[] {
  return runs.sort((a, b) => b.weight - a.weight).slice(0, count);
}

function traceRuns(edges: Edges): Run[] {
  const { width, strength, contrast } = edges;
  const unclaimed = strength.slice();
  const runs: Run[] = [];
  for (let seed = 0; seed < unclaimed.length; seed++) {
    if (unclaimed[seed] === 0) continue;
    const members = follow(edges, unclaimed, seed);
    if (members.length < SHORTEST_RUN) continue;
    const points = members.map((index) => ({
      x: (index % width) + 0.5,
      y: Math.floor(index / width) + 0.5,
    }));
    const weight = members.reduce(
      (sum, index) => sum + contrast[index]! / (contrast[index]! + BOLD_CONTRAST),
      0,
    );
    runs.push({ points, span: fitSpan(points), weight });
  }
  return runs;
}

/** Claims the edge pixels that join on to `seed` and face the same way. */
function follow(
  { width, normalX, normalY }: Edges,
  unclaimed: Float32Array,
  seed: number,
): number[] {
  const members = [seed];
  let sumX = normalX[seed]!;
  let sumY = normalY[seed]!;
  unclaimed[seed] = 0;
  for (const member of members) {
    for (let row = member - width; row <= member + width; row += width) {
      for (let index = row - 1; index <= row + 1; index++) {
        if (unclaimed[index] === 0) continue;
        const agreement =
          (normalX[index]! * sumX + normalY[index]! * sumY) / Math.sqrt(sumX * sumX + sumY * sumY);
        if (Math.abs(agreement) < SAME_DIRECTION) continue;
        sumX += Math.sign(agreement) * normalX[index]!;
        sumY += Math.sign(agreement) * normalY[index]!;
        unclaimed[index] = 0;
        members.push(index);
      }
    }
  }
  return members;
}

/** Adds the run to the line if one straight line passes through both. */
function absorb(line: Run, run: Run): boolean {
  if (strayFrom(line.span, run.span) > 4 * SAME_LINE) return false;
  const points = line.points.concat(run.points);
  const span = fitSpan(points);
  const gap = distance(...span) - distance(...line.span) - distance(...run.span);
  if (gap > WIDEST_GAP * run.points.length) return false;
  if (Math.max(strayFrom(span, line.span), strayFrom(span, run.span)) > SAME_LINE) return false;
  Object.assign(line, { points, span, weight: line.weight + run.weight });
  return true;
}

function strayFrom([from, to]: Side, [start, end]: Side): number {
  return Math.max(Math.abs(insetFrom(from, to, start)), Math.abs(insetFrom(from, to, end)));
}

/** The least-squares line through the points, from the first of them to the last. */
function fitSpan(points: Point[]): Side {
  const centreX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const centreY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let lean = 0;
  let shear = 0;
  for (const { x, y } of points) {
    lean += (x - centreX) ** 2 - (y - centreY) ** 2;
    shear += 2 * (x - centreX) * (y - centreY);
  }
  const angle = Math.atan2(shear, lean) / 2;
  const alongX = Math.cos(angle);
  const alongY = Math.sin(angle);
  const places = points.map(({ x, y }) => (x - centreX) * alongX + (y - centreY) * alongY);
  const at = (place: number) => ({ x: centreX + alongX * place, y: centreY + alongY * place });
  return [at(Math.min(...places)), at(Math.max(...places))];
}
