import type { Point, Quad, Size } from '../../../types/geometry';
import { UNCROPPED } from '../../../utils/cropping';
import { clamp } from '../../../utils/numbers';
import {
  areaOf,
  crossing,
  distance,
  inPixels,
  insetFrom,
  pointAlong,
  type Side,
  sidesOf,
} from '../quad';
import { type Edges, supportAlong } from './edges';

/** A line drawn right across the image. */
interface Track {
  span: Side;
  /** Running total of edge support, so that any stretch is rated by one subtraction. */
  totals: number[];
  junctions: Junction[];
}

interface Junction {
  point: Point;
  /** Pixels along this track, and along the other one. */
  place: number;
  otherPlace: number;
  other: number;
}

interface Candidate {
  quad: Quad;
  rating: number;
}

/** The image's border may stand in for a side that runs out of the shot, and counts as a weak edge. */
export const BORDER_SUPPORT = 0.35;
const WEAKEST_SIDE = 0.22;
/** Shares of the image's long side. */
const SHORTEST_SIDE = 0.1;
const FURTHEST_OUTSIDE = 0.06;
const SMALLEST_AREA = 0.035;
/** Sine of the sharpest corner that perspective is likely to make. */
const SHARPEST_CORNER = 0.7;
const SAME_CORNER = 5;
const MOST_CANDIDATES = 120;

/** Clockwise quads whose four sides all run along edges, the best supported first. */
export function findCandidates(edges: Edges, lines: Side[]): Quad[] {
  const tracks = [
    ...lines.map((line) => lineTrack(edges, line)),
    ...sidesOf(inPixels(UNCROPPED, edges)).map(borderTrack),
  ];
  joinTracks(tracks, edges);
  const ranked = tracks
    .flatMap((_, first) => circuitsFrom(tracks, first, edges))
    .sort((a, b) => b.rating - a.rating);

  const distinct: Quad[] = [];
  for (const { quad } of ranked) {
    if (!distinct.some((kept) => isSameQuad(kept, quad))) distinct.push(quad);
    if (distinct.length === MOST_CANDIDATES) break;
  }
  return distinct;
}

function lineTrack(edges: Edges, line: Side): Track {
  const reach = Math.hypot(edges.width, edges.height) / distance(...line);
  const span: Side = [pointAlong(line, 1 - reach), pointAlong(line, reach)];
  return createTrack(span, supportAlong(edges, span));
}

function borderTrack(border: Side): Track {
  return createTrack(border, new Array<number>(distance(...border)).fill(BORDER_SUPPORT));
}

function createTrack(span: Side, support: number[]): Track {
  let total = 0;
  return { span, totals: support.map((value) => (total += value)), junctions: [] };
}

function joinTracks(tracks: Track[], { width, height }: Size): void {
  const margin = FURTHEST_OUTSIDE * Math.max(width, height);
  for (const { span, junctions } of tracks) {
    tracks.forEach(({ span: [from, to] }, other) => {
      const sine = (insetFrom(...span, to) - insetFrom(...span, from)) / distance(from, to);
      if (Math.abs(sine) < SHARPEST_CORNER) return;
      const point = crossing(span, [from, to]);
      if (Math.min(point.x, point.y, width - point.x, height - point.y) < -margin) return;
      junctions.push({
        point,
        other,
        place: distance(span[0], point),
        otherPlace: distance(from, point),
      });
    });
  }
}

/** Walks from junction to junction, always turning right, and keeps the walks that close in four. */
function circuitsFrom(tracks: Track[], first: number, { width, height }: Size): Candidate[] {
  const shortest = SHORTEST_SIDE * Math.max(width, height);
  const found: Candidate[] = [];
  const supportBetween = (from: Junction, to: Junction) => {
    const length = to.place - from.otherPlace;
    if (Math.abs(length) < shortest) return 0;
    const { totals } = tracks[from.other]!;
    return (totalAt(totals, to.place) - totalAt(totals, from.otherPlace)) / length;
  };
  const onward = (from: Junction) =>
    tracks[from.other]!.junctions.filter(
      (to) => to.other > first && supportBetween(from, to) >= WEAKEST_SIDE,
    );
  const homeward = tracks.map(({ junctions }) => junctions.find(({ other }) => other === first));

  for (const a of tracks[first]!.junctions.filter(({ other }) => other > first)) {
    for (const b of onward(a)) {
      for (const c of onward(b)) {
        const d = homeward[c.other];
        if (!d || supportBetween(c, d) < WEAKEST_SIDE || supportBetween(d, a) < WEAKEST_SIDE)
          continue;
        const quad: Quad = [a.point, b.point, c.point, d.point];
        const area = areaOf(quad) / (width * height);
        if (area < SMALLEST_AREA || !turnsRight(quad)) continue;
        const support =
          supportBetween(a, b) * supportBetween(b, c) * supportBetween(c, d) * supportBetween(d, a);
        found.push({ quad, rating: support * area ** 0.3 });
      }
    }
  }
  return found;
}

function totalAt(totals: number[], place: number): number {
  return totals[clamp(place, 0, totals.length - 1) | 0]!;
}

function turnsRight([a, b, c, d]: Quad): boolean {
  return (
    Math.min(insetFrom(a, b, c), insetFrom(b, c, d), insetFrom(c, d, a), insetFrom(d, a, b)) > 0
  );
}

function isSameQuad(a: Quad, b: Quad): boolean {
  return a.every((corner) => b.some((other) => distance(corner, other) < SAME_CORNER));
}
