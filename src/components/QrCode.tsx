import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

interface QrCodeProps {
  value: string;
  /** The name that a screen reader announces. */
  label: string;
  size?: number;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 184 }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card border border-outline bg-[white] p-4"
    >
      <QRCode value={value} size={size} />
    </View>
  );
}
