import { useEffect, useState } from 'react';

/** A `blob:` URL that is valid while the component shows `blob`. */
export function useObjectUrl(blob: Blob | null | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const objectUrl = blob ? URL.createObjectURL(blob) : undefined;
    setUrl(objectUrl);
    return () => {
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    };
  }, [blob]);
  return url;
}
