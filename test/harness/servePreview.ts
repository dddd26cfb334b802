import path from 'node:path';

/** Serves the output of `npm run build:preview` to every worker, at `process.env.PREVIEW_URL`. */
export default async function servePreview(): Promise<() => Promise<void>> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    build: { outDir: path.join(__dirname, '../../dist/preview') },
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
