import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

const WORKLET_USAGE = /'worklet'|from ['"]react-native-(reanimated|gesture-handler)['"]/;
/** In a browser these libraries run their own functions without the worklets transform. */
const WORKLET_RUNTIME_PATH = /node_modules\/react-native-(reanimated|worklets)\//;

/** Babel takes most of the build time, so it runs only on the modules that can define a worklet. */
function needsWorkletsPlugin(moduleId: string): boolean {
  return (
    !WORKLET_RUNTIME_PATH.test(moduleId) &&
    existsSync(moduleId) &&
    WORKLET_USAGE.test(readFileSync(moduleId, 'utf8'))
  );
}

export default defineConfig({
  root: resolveFromRoot('dev/preview'),
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: (id) => ({ plugins: needsWorkletsPlugin(id) ? ['react-native-worklets/plugin'] : [] }),
    }),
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
