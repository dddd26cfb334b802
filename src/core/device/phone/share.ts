import NativeShare from 'react-native-share';
import type { Share } from '../types';

// Hermes provides `btoa`, which React Native's type definitions omit.
declare function btoa(binary: string): string;

function encodeUtf8AsBase64(text: string): string {
  const binary = encodeURIComponent(text).replace(/%([0-9A-F]{2})/g, (_escape, hex: string) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );
  return btoa(binary);
}

export const share: Share = {
  async shareText(text) {
    await NativeShare.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content }) {
    await NativeShare.open({
      // With `url` and `filename`, Android would append a second extension to the name.
      urls: [`data:${mimeType};base64,${encodeUtf8AsBase64(content)}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
