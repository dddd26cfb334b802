import { Spinner } from '@radix-ui/themes';
import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '@/core/api/client';
import { UPLOAD_TIMEOUT_MS } from '../utils/formData';
import { useObjectUrl } from '../utils/useObjectUrl';
import styles from './components.module.css';
import { ErrorCallout } from './ErrorCallout';

interface PrivateImageProps {
  /** An API path that needs the session's token. */
  path: string;
  alt: string;
  aspectRatio: number;
}

/** A click opens the image at full size. */
export function PrivateImage({ path, alt, aspectRatio }: PrivateImageProps) {
  const query = useQuery({
    queryKey: ['image', path],
    queryFn: () =>
      sendRequest<Blob>({ url: path, responseType: 'blob', timeout: UPLOAD_TIMEOUT_MS }),
    // One fetch per display, so that the audit log has one entry per view.
    staleTime: 'static',
    gcTime: 0,
  });
  const url = useObjectUrl(query.data);
  return (
    <div className={styles.privateImage} style={{ aspectRatio }}>
      {query.isPending && <Spinner />}
      <ErrorCallout error={query.error} onRetry={query.refetch} />
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          <img src={url} alt={alt} />
        </a>
      )}
    </div>
  );
}
