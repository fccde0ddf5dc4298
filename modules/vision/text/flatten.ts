import { bestOf, ranked, sumOf } from './lists';
import { centreOf, evidenceOf, rotated, spanOf, type Strip, turnedOver } from './strip';

/** Where a strip lies on its page, once the page is upright and seen head-on. */
export interface Placed {
  strip: Strip;
  left: number;
  right: number;
  middle: number;
  height: number;
}

const SAME_PAGE = Math.cos(Math.PI / 6);
/** A strip of fewer heights, such as one digit, shows too little of its angle. */
const STUB = 1.6;

/** A stub laid along `angle`. */
function aligned(strip: Strip, angle: number): Strip {
  const { length, height } = strip;
  const centre = centreOf(strip);
  const spine = [-0.5, 0.5].map((end) => {
    const { x, y } = rotated({ x: end * length, y: 0 }, angle);
    return { x: centre.x + x, y: centre.y + y, height };
  });
  return { ...strip, spine, angle };
}

/** Sorts strips into pages, in each of which all run one way. The fullest page is first. */
export function splitByAngle(strips: Strip[]): Strip[][] {
  const pages: Strip[][] = [];
  for (let rest = strips; rest.length > 0;) {
    const { angle } = bestOf(rest, (strip) => evidenceOf(strip) / strip.height);
    rest = rest.map((strip) => (spanOf(strip) < STUB ? aligned(strip, angle) : strip));
    const agreement = (strip: Strip) => Math.cos(strip.angle - angle);
    const page = rest.filter((strip) => Math.abs(agreement(strip)) >= SAME_PAGE);
    pages.push(page.map((strip) => (agreement(strip) < 0 ? turnedOver(strip) : strip)));
    rest = rest.filter((strip) => Math.abs(agreement(strip)) < SAME_PAGE);
  }
  return ranked(pages, (page) => sumOf(page, evidenceOf));
}

/** Undoes a page's tilt, and the fanning of its lines when it is seen from one side. */
export function flatten(page: Strip[]): Placed[] {
  // A long strip shows its angle far better than a short one.
  const total = sumOf(page, ({ length }) => length ** 2);
  const mean = (value: (strip: Strip) => number) =>
    sumOf(page, (strip) => value(strip) * strip.length ** 2) / total;
  const tilt = Math.atan2(
    mean(({ angle }) => Math.sin(angle)),
    mean(({ angle }) => Math.cos(angle)),
  );
  const centre = (strip: Strip) => rotated(centreOf(strip), -tilt);
  const origin = { x: mean((strip) => centre(strip).x), y: mean((strip) => centre(strip).y) };
  const depth = (strip: Strip) => centre(strip).y - origin.y;
  const fan =
    mean((strip) => depth(strip) * Math.tan(strip.angle - tilt)) /
    mean((strip) => depth(strip) ** 2 + strip.height ** 2);

  return page.map((strip) => {
    const x = centre(strip).x - origin.x;
    const zoom = Math.max(0.5, 1 + fan * x);
    return {
      strip,
      left: x - strip.length / 2,
      right: x + strip.length / 2,
      middle: depth(strip) / zoom,
      height: strip.height / zoom,
    };
  });
}
