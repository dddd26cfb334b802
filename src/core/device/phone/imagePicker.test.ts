import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async (path: string) => ({
      saveToTemporaryFileAsync: async (format: string) => `${path}.${format}`,
    }),
  },
}));

function pickPhoto(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return imagePicker.pickPhoto();
}

it.each(['image/jpeg', 'image/jpg'])('returns an %s file unchanged', async (type) => {
  const photo = await pickPhoto({ assets: [{ uri: 'file:///cache/1.jpg', type }] });

  expect(photo).toEqual({ uri: 'file:///cache/1.jpg' });
});

it('converts a PNG file to JPEG', async () => {
  const photo = await pickPhoto({ assets: [{ uri: 'file:///cache/1.png', type: 'image/png' }] });

  expect(photo).toEqual({ uri: 'file:///cache/1.png.jpg' });
});

it('resolves to null on cancellation', async () => {
  expect(await pickPhoto({ didCancel: true })).toBeNull();
});

it("rejects with the picker's error code", async () => {
  await expect(pickPhoto({ errorCode: 'permission' })).rejects.toThrow('permission');
});
