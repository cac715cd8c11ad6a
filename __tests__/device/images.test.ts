import { ImageManipulator } from 'expo-image-manipulator';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { images } from '@/services/device/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/shot.jpg') }));

async function shrinking(size, saveAsync = async () => ({ uri: 'file:///small.jpg' })) {
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  await images.shrink('file:///shot.jpg', 2048, 0.8).catch(() => {});
  return { image, context };
}

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is resized by %j', async (size, resizes) => {
  expect((await shrinking(size)).context.resize.mock.calls).toEqual(resizes);
});

test('native bitmaps are released even when saving fails', async () => {
  const { image, context } = await shrinking({ width: 8, height: 6 }, () =>
    Promise.reject(new Error('Disk full')),
  );
  expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
});

test('on iOS a snapshot is asked for in points, and gets a file address', async () => {
  const uri = await images.snapshot({}, { width: 2048, height: 1536 });
  expect([uri, captureRef.mock.lastCall[1].width]).toEqual([
    'file:///cache/shot.jpg',
    2048 / PixelRatio.get(),
  ]);
});
