// Writes a Brotli and a gzip copy beside each compressible file of the web build, for the server to send as they are.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const COMPRESSIBLE_EXTENSIONS = ['.css', '.html', '.ico', '.js', '.ttf', '.wasm'];
// A higher quality takes several times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const buildDirectory = process.argv[2] ?? 'dist/web';
const filePaths = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => COMPRESSIBLE_EXTENSIONS.includes(path.extname(fileName)))
  .map((fileName) => path.join(buildDirectory, fileName));

for (const filePath of filePaths) {
  const bytes = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(bytes, BROTLI_OPTIONS));
  writeFileSync(`${filePath}.gz`, gzipSync(bytes));
}
