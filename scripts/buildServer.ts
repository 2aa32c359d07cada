import { buildSync } from 'esbuild';
import { cpSync, existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = process.argv[2] ?? 'dist/server';
const workerPaths = readdirSync('server/features')
  .map((featureName) => `server/features/${featureName}/worker.ts`)
  .filter(existsSync);

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts', ...workerPaths],
  outbase: 'server',
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
cpSync('server/database/migrations', path.join(outputDirectory, 'database/migrations'), { recursive: true });
