import { ranked, sumOf } from './lists';
import type { Pace } from './pace';
import type { Run } from './runs';
import { centreOf, type Point, pointAt, rotated, spanOf, type Strip } from './strip';
import { traceStrip } from './trace';

interface Piece extends Point {
  runs: Run[];
  strip: Strip;
}

const LEAST_CELLS = 4;
/** In line heights. A wider gap may be a gutter. */
const WIDEST_BREAK = 0.25;

/** Whether `short` carries `long` on after a break, or is a second sighting of part of it. */
function kinship(short: Piece, long: Piece): 'sequel' | 'echo' | null {
  const { strip } = long;
  const farthest = (strip.length + short.strip.length) / 2 + WIDEST_BREAK * strip.height;
  if (Math.abs(short.x - long.x) > farthest || Math.abs(short.y - long.y) > farthest) return null;
  const offset = (from: Point) =>
    rotated({ x: short.x - from.x, y: short.y - from.y }, -strip.angle);
  const along = offset(long).x;
  const aside =
    Math.abs(offset(pointAt(strip, spanOf(strip) / 2 + along / strip.height)).y) / strip.height;
  const scale = short.strip.height / strip.height;
  if (Math.abs(along) < strip.length / 2) return aside < 0.45 && scale > 0.5 ? 'echo' : null;
  return Math.abs(along) < farthest && aside < 0.25 && scale > 0.75 && scale < 1.33
    ? 'sequel'
    : null;
}

/** Traces groups of runs, joining those that part within a word so that no letter is read twice. */
export async function traceMended(groups: Run[][], cell: number, pace: Pace): Promise<Strip[]> {
  function pieceOf(runs: Run[]): Piece {
    const strip = traceStrip(runs, cell);
    return { ...centreOf(strip), runs, strip };
  }

  const pieces: Piece[] = [];
  for (const runs of groups) {
    await pace();
    if (sumOf(runs, (run) => run.length) >= LEAST_CELLS) pieces.push(pieceOf(runs));
  }
  const kept: Piece[] = [];
  for (const piece of ranked(pieces, ({ strip }) => strip.length)) {
    await pace();
    const at = kept.findIndex((other) => kinship(piece, other));
    if (at < 0) kept.push(piece);
    else if (kinship(piece, kept[at]) === 'sequel')
      kept[at] = pieceOf(kept[at].runs.concat(piece.runs));
  }
  return kept.map(({ strip }) => strip);
}
