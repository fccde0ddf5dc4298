import { sumOf } from './lists';
import type { Run } from './runs';
import { type Knot, rotated, type Strip } from './strip';

// All in line heights.
const CORE_INSET = 0.15;
const KNOT_SPACING = 3;
const SMOOTHING_REACH = 6;

interface Sample extends Knot {
  weight: number;
}

/** A straight fit to the samples near `x`, so that the spine follows a curled page. */
function knotAt(x: number, samples: Sample[], height: number): Knot {
  let [total, sumX, sumY, sumXX, sumXY, sumHeight] = [0, 0, 0, 0, 0, 0];
  for (const sample of samples) {
    const along = sample.x - x;
    const weight = sample.weight * (1 - Math.abs(along) / (SMOOTHING_REACH * height));
    if (weight <= 0) continue;
    total += weight;
    sumX += weight * along;
    sumY += weight * sample.y;
    sumXX += weight * along * along;
    sumXY += weight * along * sample.y;
    sumHeight += weight * sample.height;
  }
  // A short word shows little of its slope, and keeps to the detector's angle.
  const stiffness = 0.15 * total * height * height;
  const slope = (sumXY - (sumX * sumY) / total) / (sumXX - (sumX * sumX) / total + stiffness);
  return { x, y: (sumY - slope * sumX) / total, height: sumHeight / total };
}

/** Averages the runs in slices across the line, with x along `angle`. */
function slice(runs: Run[], angle: number, step: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const sums: Record<number, Sample> = {};
  let [start, end] = [Infinity, -Infinity];
  for (const { x, y, length, height } of runs) {
    const along = (x + length / 2) * cos + (y + 0.5) * sin;
    const reach = (length * Math.abs(cos) + Math.abs(sin)) / 2;
    if (along - reach < start) start = along - reach;
    if (along + reach > end) end = along + reach;
    const sum = (sums[Math.floor(along / step)] ??= { x: 0, y: 0, height: 0, weight: 0 });
    sum.x += length * along;
    sum.y += length * ((y + 0.5) * cos - (x + length / 2) * sin);
    sum.height += length * height;
    sum.weight += length;
  }
  const samples = Object.values(sums).map(({ x, y, height, weight }) => ({
    x: x / weight,
    y: y / weight,
    height: height / weight,
    weight,
  }));
  return { samples, start, end };
}

/** The strip whose core is these touching runs, in pixels of which `cell` make one cell. */
export function traceStrip(runs: Run[], cell: number): Strip {
  const area = sumOf(runs, (run) => run.length);
  const mean = { chance: 0, height: 0, axisX: 0, axisY: 0, lightInk: 0 };
  for (const run of runs) {
    const share = run.length / area;
    mean.chance += share * run.chance;
    mean.height += share * run.height;
    mean.axisX += share * run.axisX;
    mean.axisY += share * run.axisY;
    mean.lightInk += share * run.lightInk;
  }

  const height = Math.max(mean.height, 2);
  const axis = Math.atan2(mean.axisY, mean.axisX) / 2;
  const { samples, start, end } = slice(runs, axis, height);
  const length = end - start + 2 * CORE_INSET * height;
  const steps = Math.ceil(length / height / KNOT_SPACING);
  const spine = Array.from({ length: steps + 1 }, (_, step) => {
    const knot = knotAt(start - CORE_INSET * height + (length * step) / steps, samples, height);
    const { x, y } = rotated(knot, axis);
    return { x: x * cell, y: y * cell, height: knot.height * cell };
  });
  const [across, down] = [spine[steps].x - spine[0].x, spine[steps].y - spine[0].y];
  return {
    spine,
    angle: Math.atan2(down, across),
    length: Math.hypot(across, down),
    height: height * cell,
    chance: mean.chance,
    lightInk: mean.lightInk,
  };
}
