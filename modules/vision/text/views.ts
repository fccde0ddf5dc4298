import { sumOf } from './lists';
import type { Pace } from './pace';
import { centreOf, evidenceOf, type Point, rotated, type Strip } from './strip';

interface Found extends Point {
  strip: Strip;
}

function liesOn(part: Found, whole: Found): boolean {
  const { angle, length, height } = whole.strip;
  const { x, y } = rotated({ x: part.x - whole.x, y: part.y - whole.y }, -angle);
  return Math.abs(x) < length / 2 && Math.abs(y) < 0.4 * height;
}

/**
 * Where both views show writing, keeps the one that shows more of it: a close view breaks up large
 * letters, and a distant one takes a column of prices for a line.
 */
export async function mergeViews(close: Strip[], distant: Strip[], pace: Pace): Promise<Strip[]> {
  const locate = (strip: Strip): Found => ({ ...centreOf(strip), strip });
  let kept = close.map(locate);
  for (const large of distant.map(locate)) {
    await pace();
    const rivals = kept.filter((other) => liesOn(other, large) || liesOn(large, other));
    if (sumOf(rivals, ({ strip }) => evidenceOf(strip)) > evidenceOf(large.strip)) continue;
    const parts = rivals.filter(({ strip }) => strip.height > 0.5 * large.strip.height);
    kept = [...kept.filter((other) => !parts.includes(other)), large];
  }
  return kept.map(({ strip }) => strip);
}
