import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { SecureWebFormProps } from '@/core/device';
import { isReturnUrl } from '@/core/device/returnUrl';

/** A page cannot observe a cross-origin frame's navigation, so the frame posts `{ returnUrl }`. */
export function BrowserSecureWebForm({
  url,
  returnUrl,
  accessibilityLabel,
  style,
  onComplete,
  onLoad,
}: SecureWebFormProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<{ returnUrl?: string } | null>) {
      const isFromFrame = source === frameRef.current?.contentWindow;
      if (isFromFrame && data?.returnUrl && isReturnUrl(data.returnUrl, returnUrl)) {
        onComplete(data.returnUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onComplete]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        src={url}
        title={accessibilityLabel}
        onLoad={onLoad}
        style={{ flex: 1, width: '100%', border: 0 }}
      />
    </View>
  );
}
