import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export default defineConfig({
  root: resolveFromRoot('dev/preview'),
  cacheDir: resolveFromRoot('dist/.vite'),
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } }),
  ],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwindcss(resolveFromRoot('tailwind.config.js'))] } },
  build: {
    outDir: resolveFromRoot('dist/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Number.POSITIVE_INFINITY,
  },
});
