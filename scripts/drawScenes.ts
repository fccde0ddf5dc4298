import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { PAGES } from '../dev/scenes/pages';
import { createTool } from './lib/tool';

const FOLDER = join(__dirname, '../dev/scenes');
const WIDTH = 640;
const HEIGHT = 480;

function text(content: string, x: number, y: number, size: number, more = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${more}>${content}</text>`;
}

function ground(light: string, shade: string): string {
  return `<radialGradient id="ground" cx=".35" cy=".2" r="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${shade}"/>
    </radialGradient><rect width="100%" height="100%" fill="url(#ground)"/>`;
}

const DESK = ground('#a47a52', '#5a3c25');
const WALL = ground('#dcd8cd', '#a9a69c');

/** A centred sheet with its shadow. `print` is placed from the sheet's own corner. */
function sheet(width: number, height: number, tilt: number, print: string, paper = '#f3f0e7') {
  const place = `translate(${(WIDTH - width) / 2} ${(HEIGHT - height) / 2})`;
  return `<filter id="soft"><feGaussianBlur stdDeviation="5"/></filter>
    <g transform="rotate(${tilt} ${WIDTH / 2} ${HEIGHT / 2}) ${place}">
      <rect x="3" y="5" width="${width}" height="${height}" opacity=".4" filter="url(#soft)"/>
      <rect width="${width}" height="${height}" rx="3" fill="${paper}"/>
      <g fill="#1d1d22" font-family="Noto Sans">${print}</g>
    </g>`;
}

function notice(name: keyof typeof PAGES, font: string, size: number, tilt: number): string {
  const [title, ...body] = PAGES[name].lines;
  const print = `<g font-family="${font}">
    ${text(title, 36, 74, size * 1.35, 'font-weight="700"')}
    ${body.map((line, row) => text(line, 36, 132 + row * size * 1.85, size)).join('')}</g>`;
  return DESK + sheet(548, 400, tilt, print);
}

function bill(): string {
  const [shop, ...rows] = PAGES.bill.lines;
  const print = rows.map((line, row) => {
    const [item, price] = line.split(/ (?=₹)/);
    const isTotal = row === rows.length - 1;
    const y = 124 + row * 44 + (isTotal ? 24 : 0);
    const weight = `font-weight="${isTotal ? 700 : 400}"`;
    return text(item, 32, y, 23, weight) + text(price, 368, y, 23, `${weight} text-anchor="end"`);
  });
  const heading = text(shop, 200, 60, 29, 'font-weight="700" text-anchor="middle"');
  const rules = '<path d="M32 84h336M32 326h336" stroke="#99968e"/>';
  return DESK + sheet(400, 410, 1.5, heading + rules + print.join(''));
}

function columns(): string {
  const { lines } = PAGES['two-columns'];
  const rows = lines.length / 2;
  const print = lines.map((line, at) =>
    text(line, at < rows ? 28 : 308, 78 + (at % rows) * 38, 20, 'font-family="Noto Serif"'),
  );
  return DESK + sheet(568, 340, -1.5, print.join(''));
}

function sign(): string {
  const style = 'fill="#fff" font-weight="700" text-anchor="middle"';
  const print = PAGES.sign.lines.map((line, row) => text(line, 230, 92 + row * 80, 54, style));
  return WALL + sheet(460, 226, -2, print.join(''), '#17418f');
}

function specimen(): string {
  const style = 'font-weight="700" text-anchor="middle"';
  const print = text('500', 220, 122, 96, style) + text('SPECIMEN', 220, 166, 24, style);
  return DESK + sheet(440, 200, -5, print, '#c9c9b8');
}

const DRAWINGS = {
  'english-page': notice('english-page', 'Noto Serif', 23, -2),
  'hindi-page': notice('hindi-page', 'Noto Sans Devanagari', 27, 2),
  'tamil-page': notice('tamil-page', 'Noto Sans Tamil', 23, -1.5),
  'upside-down': notice('upside-down', 'Noto Sans', 23, 182),
  bill: bill(),
  'two-columns': columns(),
  sign: sign(),
  'specimen-500': specimen(),
  wall: WALL,
  dark: ground('#0b0b0d', '#020203'),
};

async function photographs(packages: string): Promise<Record<string, Sharp>> {
  const open = (file: string) => sharp(join(packages, file));
  const first = () => open('skimage/data/astronaut.png');
  const second = () => open('matplotlib/mpl-data/sample_data/grace_hopper.jpg');
  const halves = await Promise.all(
    [first().extract({ left: 105, top: 0, width: 240, height: 360 }), second()].map((half) =>
      half
        .resize(WIDTH / 2, HEIGHT)
        .png()
        .toBuffer(),
    ),
  );
  return {
    cat: open('skimage/data/chelsea.png'),
    cup: open('skimage/data/coffee.png'),
    'face-1': first().extract({ left: 0, top: 0, width: 456, height: 342 }),
    'face-2': second().extract({ left: 0, top: 20, width: 512, height: 384 }),
    'two-faces': first().composite(
      halves.map((input, side) => ({ input, left: (side * WIDTH) / 2, top: 0 })),
    ),
  };
}

async function drawScenes(packages?: string) {
  const scenes: Record<string, Sharp> = packages ? await photographs(packages) : {};
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${drawing}</svg>`;
    // The blur stands for a small lens.
    scenes[name] = sharp(Buffer.from(svg)).blur(0.5);
  }
  for (const [name, scene] of Object.entries(scenes)) {
    await scene
      .resize(WIDTH, HEIGHT)
      .jpeg({ quality: 76 })
      .toFile(join(FOLDER, `${name}.jpg`));
  }
}

const tool = createTool('draw:scenes');
tool
  .description('Redraws the sample scenes. The Noto fonts must be installed.')
  .argument('[packages]', 'a folder that holds scikit-image and matplotlib, to redo the photos too')
  .action(drawScenes);
tool.run();
