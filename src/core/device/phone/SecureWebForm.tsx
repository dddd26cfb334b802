import { useRef } from 'react';
import { WebView } from 'react-native-webview';
import { isReturnUrl } from '../returnUrl';
import type { SecureWebFormProps } from '../types';

// A URL outside this list would bypass `shouldLoadUrl` and open in another app.
const ALL_ORIGINS = ['*'];

function getScheme(url: string): string {
  return url.slice(0, url.indexOf(':'));
}

export function SecureWebForm({
  url,
  returnUrl,
  accessibilityLabel,
  style,
  onComplete,
  onLoad,
  onError,
}: SecureWebFormProps) {
  const isComplete = useRef(false);

  function shouldLoadUrl(requestedUrl: string): boolean {
    if (!isReturnUrl(requestedUrl, returnUrl)) {
      // 3-D Secure opens the issuer's own host, so any host is allowed.
      return ['https', 'about', getScheme(url)].includes(getScheme(requestedUrl));
    }
    if (!isComplete.current) {
      isComplete.current = true;
      onComplete(requestedUrl);
    }
    return false;
  }

  function reportError(cause: string) {
    // The intercepted navigation to `returnUrl` can be reported as a failed load.
    if (!isComplete.current) {
      onError(new Error(`The secure form failed to load: ${cause}`));
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      style={{ backgroundColor: 'transparent' }}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      onLoad={() => onLoad?.()}
      onError={({ nativeEvent }) => reportError(nativeEvent.description)}
      onHttpError={({ nativeEvent: { statusCode } }) => {
        // A 4xx page is the provider's own explanation, and stays visible.
        if (statusCode >= 500) {
          reportError(`HTTP status ${statusCode}`);
        }
      }}
    />
  );
}
