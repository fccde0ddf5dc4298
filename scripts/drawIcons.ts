import { join } from 'node:path';

import sharp from 'sharp';

import { MARK_INKS, MARK_SHAPES, MARK_SIDE, type MarkInk } from '@/theme/mark';

import { createTool } from './lib/tool';

const FOLDER = join(__dirname, '../assets/images');
const SIDE = 1024;
/** Launchers crop an adaptive icon; only the middle 66 of its 108 dp always show. */
const ADAPTIVE_SHARE = 56 / 108;

/** The mark, centred, across a share of the picture. */
function mark(share: number, inks: Record<MarkInk, string> = MARK_INKS): string {
  const margin = (SIDE * (1 - share)) / 2;
  const scale = (SIDE * share) / MARK_SIDE;
  const paths = MARK_SHAPES.map(({ path, ink }) => `<path d="${path}" fill="${inks[ink]}"/>`);
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${paths.join('')}</g>`;
}

function square(attributes: string): string {
  return `<rect width="${SIDE}" height="${SIDE}" ${attributes}/>`;
}

// Android tints a themed icon by its alpha alone, so the inks become degrees of opacity.
const STENCIL = mark(ADAPTIVE_SHARE, { accent: '#333', navy: '#fff', yellow: '#888' });

const ICONS = {
  icon: square(`fill="${MARK_INKS.navy}"`) + mark(0.76),
  'adaptive-icon': mark(ADAPTIVE_SHARE),
  'monochrome-icon': `<mask id="stencil">${STENCIL}</mask>${square('fill="#fff" mask="url(#stencil)"')}`,
  'splash-icon': mark(1),
};

async function drawIcons() {
  for (const [name, drawing] of Object.entries(ICONS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(join(FOLDER, `${name}.png`));
  }
}

const tool = createTool('draw:icons');
tool.description('Redraws the icons and the splash picture from the mark.').action(drawIcons);
tool.run();
