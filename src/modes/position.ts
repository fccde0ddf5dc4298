import type { Box } from '@/ports/vision';

export type Position = 'left' | 'ahead' | 'right';

export function positionOf([x, , width]: Box, pictureWidth: number): Position {
  const centre = (x + width / 2) / pictureWidth;
  return centre < 1 / 3 ? 'left' : centre > 2 / 3 ? 'right' : 'ahead';
}
