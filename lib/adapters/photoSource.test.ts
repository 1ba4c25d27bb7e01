import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createPhotoSource } from './photoSource';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const source = createPhotoSource();

async function encodePhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg', base64: '/9j/' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  await source.encodeJpeg('file:///original.heic', 1568);
  return { resize: context.resize, saveAsync };
}

test.each([
  [4032, 3024, { width: 1568 }],
  [3024, 4032, { height: 1568 }],
])('a photo of %i by %i px is resized by its long edge', async (width, height, expectedSize) => {
  const { resize } = await encodePhoto(width, height);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is re-encoded without being enlarged', async () => {
  const { resize, saveAsync } = await encodePhoto(800, 600);

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  ['cache', false],
  ['document', true],
] as const)('after discardFile, a file in the %s directory exists: %s', (directoryName, isKept) => {
  const file = new File(Paths[directoryName], 'photo.jpg');
  file.write('content');
  source.discardFile(file.uri);

  expect(file.exists).toBe(isKept);
});
