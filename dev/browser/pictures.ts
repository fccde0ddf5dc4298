import type { Pixels } from '../../modules/vision/host';

export const FRAME_SIZE = { width: 640, height: 480 };
const QUALITY = 0.85;

function createCanvas({ width, height }: typeof FRAME_SIZE) {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

export async function decodeJpeg(jpeg: Uint8Array): Promise<Pixels> {
  const bitmap = await createImageBitmap(new Blob([jpeg.slice()]));
  const { width, height } = bitmap;
  const context = createCanvas(bitmap);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { buffer } = context.getImageData(0, 0, width, height).data;
  return { rgba: new Uint8Array(buffer), width, height };
}

/** Fits the whole of a picture into the JPEG that the glasses would send. */
export async function toGlassesJpeg(source: ImageBitmapSource): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = FRAME_SIZE;
  const scale = Math.min(width / bitmap.width, height / bitmap.height);
  const [across, down] = [bitmap.width * scale, bitmap.height * scale];
  const place = [(width - across) / 2, (height - down) / 2, across, down] as const;

  const context = createCanvas(FRAME_SIZE);
  context.fillStyle = 'grey';
  context.fillRect(0, 0, width, height);
  // Transparent parts become paper.
  context.fillStyle = 'white';
  context.fillRect(...place);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, ...place);
  bitmap.close();
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
}
