import { sum } from './collections';

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

/** 0 at `from`, 1 at `to`, in proportion between them and level beyond: a soft threshold. */
export function ramp(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

export function mean(values: number[]): number {
  return sum(values) / Math.max(1, values.length);
}

export function shareOf<T>(items: T[], test: (item: T) => boolean): number {
  return items.filter(test).length / Math.max(1, items.length);
}

/** The value that `share` of the values lie under. 0 when there are none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return new Float64Array(values).sort()[Math.round(share * (values.length - 1))] ?? 0;
}

export function median(values: ArrayLike<number>): number {
  return quantile(values, 0.5);
}

/** The middles of `count` equal parts of a range. */
export function spread(count: number, from = 0, to = 1): number[] {
  return Array.from({ length: count }, (_, part) => from + ((to - from) * (part + 0.5)) / count);
}

/** At most `count` of the items, evenly spaced. */
export function thinned<T>(items: T[], count: number): T[] {
  return items.length > count ? spread(count, 0, items.length).map((at) => items[at | 0]!) : items;
}
