// Builds each platform's release bundle, compiles it to Hermes bytecode, and checks the result.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const MAX_BYTECODE_BYTES = 7_500_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: 'inherit' },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function findForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map((source) => path.relative('.', source))
    .filter((source) => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

const platforms = process.argv.length > 2 ? process.argv.slice(2) : ['android', 'ios'];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of platforms) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${formatMegabytes(byteCount)}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`${bytecodePath} exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }
  for (const source of findForbiddenSources(sourceMapPath)) {
    reportFailure(`${bundlePath} contains the development or test module ${source}`);
  }
}
