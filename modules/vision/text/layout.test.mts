import assert from 'node:assert/strict';
import { test } from 'node:test';

import { splitByAngle } from './flatten';
import { readingOrder } from './layout';
import { type Point, rotated, type Strip } from './strip';
import { UNREAD } from './words';

const HEIGHT = 20;
type Print = [text: string, left: number, right: number, row: number];
type View = (point: Point) => Point;

const VIEWS: Record<string, View> = {
  'head-on': (point) => point,
  tilted: (point) => rotated(point, 0.2),
  sideways: (point) => rotated(point, -Math.PI / 2),
  'upside down': (point) => rotated(point, 3),
  'from one side': ({ x, y }) => ({ x: x / (1 + x / 2000), y: y / (1 + x / 2000) }),
  'from below': ({ x, y }) => ({ x: x / (1 + y / 1500), y: y / (1 + y / 1500) }),
};

function stripOf([, left, right, row]: Print, view: View): Strip {
  const spine = [left, right].map((x) => ({ ...view({ x, y: row * 30 }), height: HEIGHT }));
  const [across, down] = [spine[1].x - spine[0].x, spine[1].y - spine[0].y];
  const shape = { spine, angle: Math.atan2(down, across), length: Math.hypot(across, down) };
  return { ...shape, height: HEIGHT, chance: 1, lightInk: -9 };
}

async function order(prints: Print[], view: View, rightToLeft = false): Promise<string[]> {
  const texts = new Map(prints.map((print) => [stripOf(print, view), print[0]]));
  // Words are 10 heights long and 1.5 apart, as columns and gutters are.
  const read = async (strip: Strip) =>
    texts
      .get(strip)!
      .split(' ')
      .map((text, at) => ({ ...UNREAD, text, from: 11.5 * at, to: 11.5 * at + 10 }));
  const rows = await readingOrder(
    [...texts.keys()].reverse(),
    { rightToLeft, read },
    async () => {},
  );
  return rows.map((row) => row.map((strip) => texts.get(strip) ?? 'part').join(' '));
}

function column(name: string, left: number, right: number): Print[] {
  return [0, 9, 4, 15, 70].map((rag, at) => [`${name}${at}`, left, right - rag, at + 1]);
}

const textsOf = (prints: Print[]) => prints.map(([text]) => text);

for (const [name, view] of Object.entries(VIEWS)) {
  test(`a heading, three columns and a footer are read in order, ${name}`, async () => {
    const page: Print[] = [
      ['heading', 40, 620, 0],
      ...column('first', 0, 200),
      ...column('second', 230, 430),
      ...column('third', 460, 660),
      ['footer', 0, 600, 7],
    ];
    assert.deepEqual(await order(page, view), textsOf(page));
  });

  test(`a bill is read row by row, each item with its price, ${name}`, async () => {
    const bill = [...column('item', 0, 220), ...column('₹', 320, 460)];
    const rows = [0, 1, 2, 3, 4].map((row) => `item${row} ₹${row}`);
    assert.deepEqual(await order(bill, view), rows);
  });
}

test('Urdu starts with the right-hand column', async () => {
  const [left, right] = [column('first', 0, 200), column('second', 230, 430)];
  assert.deepEqual(
    await order([...left, ...right], VIEWS.tilted, true),
    textsOf([...right, ...left]),
  );
});

test('two lines that were run together across a gutter are parted', async () => {
  const [left, right] = [column('left', 0, 200), column('right', 230, 430)];
  const page: Print[] = [['two lines', 0, 430, 0], ...left, ...right];
  assert.deepEqual(await order(page, VIEWS.tilted), [
    'part',
    ...textsOf(left),
    'part',
    ...textsOf(right),
  ]);
});

test('short labels stay with their values', async () => {
  const form: Print[] = [
    ['Name', 0, 60, 0],
    ['Asha', 150, 400, 0],
    ['Town', 0, 55, 1],
    ['Pune', 150, 390, 1],
    ['State', 0, 58, 2],
    ['Maharashtra', 150, 380, 2],
  ];
  assert.deepEqual(await order(form, VIEWS.tilted), [
    'Name Asha',
    'Town Pune',
    'State Maharashtra',
  ]);
});

test('writing up the margin is a page of its own, after the main one', () => {
  const margin = stripOf(['margin', 0, 400, 0], VIEWS.sideways);
  const body = column('first', 0, 200).map((print) => stripOf(print, VIEWS.tilted));
  assert.deepEqual(splitByAngle([margin, ...body]), [body, [margin]]);
});
