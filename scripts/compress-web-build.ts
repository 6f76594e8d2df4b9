// Writes a .br and a .gz file beside each compressible file of the web build, for the server to send.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const BUILD_DIRECTORY = 'apps/mobile/dist';
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

const filePaths = readdirSync(BUILD_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
  .map((relativePath) => path.join(BUILD_DIRECTORY, relativePath));

for (const filePath of filePaths) {
  const content = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(content));
  writeFileSync(`${filePath}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
}
