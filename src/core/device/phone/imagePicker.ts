import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import type { ImagePicker, Photo } from '../types';

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;
const JPEG_MIME_TYPES = ['image/jpeg', 'image/jpg'];

async function convertToJpeg(uri: string): Promise<Photo> {
  const image = await Images.loadFromFileAsync(uri.replace('file://', ''));
  const filePath = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
  return { uri: `file://${filePath}` };
}

export const imagePicker: ImagePicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: JPEG_QUALITY,
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }

    const { uri, type = '' } = response.assets?.[0] ?? {};
    if (uri === undefined) {
      throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
    }
    // The picker converts HEIC to JPEG, but returns PNG, GIF and WebP in their own format.
    return JPEG_MIME_TYPES.includes(type) ? { uri } : convertToJpeg(uri);
  },
};
