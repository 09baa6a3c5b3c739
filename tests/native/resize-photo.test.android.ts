import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { resizePhoto } from '@/features/attachments/services/resize-photo';

it.each([
  ['image/png', 1000, 'png'],
  ['image/png', 6 * 2 ** 20, 'jpeg'],
  ['image/heic', 1000, 'jpeg'],
])('encodes an %s whose PNG copy has %i bytes as %s', async (mime, byteCount, expectedFormat) => {
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `resized.${format}`);
    file.write(new Uint8Array(byteCount));
    return file;
  }
  const image = { width: 100, height: 100, release: jest.fn(), saveAsync };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  expect(await resizePhoto({ uri: 'file:///picked', mime })).toEqual({
    uri: expect.stringContaining(`resized.${expectedFormat}`),
    mime: `image/${expectedFormat}`,
  });
});
