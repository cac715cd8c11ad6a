import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface Size {
  width: number;
  height: number;
}

export interface Images {
  /** An upright JPEG in a temporary file, no longer than `edge` and never enlarged. */
  shrink(uri: string, edge: number, quality: number): Promise<string>;
  toDataUrl(uri: string, edge: number): Promise<string>;
  pixelsOf(uri: string): Promise<Size>;
  /** Draws a view into a temporary file of this many pixels. */
  snapshot(view: View, pixels: Size): Promise<string>;
}

async function saveWithin(uri: string, edge: number, options: SaveOptions) {
  const context = ImageManipulator.manipulate(uri);
  const bitmaps: ImageRef[] = [];
  try {
    // Only the rendered image's size has the camera's rotation applied.
    let image = await context.renderAsync();
    bitmaps.push(image);
    if (Math.max(image.width, image.height) > edge) {
      image = await context
        .resize(image.width >= image.height ? { width: edge } : { height: edge })
        .renderAsync();
      bitmaps.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, ...options });
  } finally {
    for (const held of [...bitmaps, context]) held.release();
  }
}

export const images: Images = {
  shrink: async (uri, edge, quality) => (await saveWithin(uri, edge, { compress: quality })).uri,
  async toDataUrl(uri, edge) {
    const { base64 } = await saveWithin(uri, edge, { compress: 0.7, base64: true });
    return `data:image/jpeg;base64,${base64}`;
  },
  async pixelsOf(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync().finally(() => context.release());
    const { width, height } = image;
    image.release();
    return { width, height };
  },
  async snapshot(view, { width, height }) {
    // iOS counts the size in points, and answers with a bare path.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'jpg',
      quality: 1,
      width: width / scale,
      height: height / scale,
      useRenderInContext: true,
    });
    return uri.startsWith('/') ? `file://${uri}` : uri;
  },
};
