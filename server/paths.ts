import path from 'node:path';

// The build mirrors this directory in dist/server, so these paths hold for the sources and for the bundle.
export const MIGRATION_DIRECTORY = path.join(__dirname, 'database', 'migrations');
export const WEB_BUILD_DIRECTORY = path.join(__dirname, '..', 'web');

export function getWorkerPath(featureName: string): string {
  return path.join(__dirname, 'features', featureName, `worker${path.extname(__filename)}`);
}
