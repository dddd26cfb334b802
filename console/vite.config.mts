import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export default defineConfig({
  root: resolveFromRoot('console'),
  base: '/console/',
  cacheDir: resolveFromRoot('node_modules/.vite/console'),
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  server: {
    host: '127.0.0.1',
    port: 5180,
    // As in production, the API has the console's origin.
    proxy: { '^/(?!console|$)': { target: 'http://127.0.0.1:8080', ws: true } },
  },
  build: {
    outDir: resolveFromRoot('dist/console'),
    emptyOutDir: true,
    // The Content-Security-Policy allows no data: URLs.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
  },
});
