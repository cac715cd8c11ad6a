import { limits } from '@waypost/domain/limits';
import { Refusal } from '@waypost/domain/refusals';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import type { MediaStore } from './store';

const LOGO_EDGE = 256;
const inTurn = pLimit(2);

async function fitWithin(image: Buffer, edge: number) {
  // Loaded on first use: a server that only takes uploads never pays for it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(image, { limitInputPixels: limits.photoPixels, failOn: 'none' })
    .rotate()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

function refuseImage(): never {
  throw new Refusal('not_an_image', 'The file cannot be read as an image');
}

/** A JPEG whose long edge is at most `edge`. */
export function thumbnailOf(media: MediaStore, key: string, edge: number): Promise<Buffer> {
  return inTurn(async () => {
    const resized = await fitWithin(await buffer(await media.open(key)), edge);
    return resized
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toBuffer()
      .catch(refuseImage);
  });
}

export async function toLogoUrl(image: Buffer): Promise<string> {
  const png = await fitWithin(image, LOGO_EDGE)
    .then((resized) => resized.png().toBuffer())
    .catch(refuseImage);
  return `data:image/png;base64,${png.toString('base64')}`;
}
