import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/{device,domain,outbox}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          // Each worker imports the server once, so vi.mock is unsafe here. Each file still has its own database.
          isolate: false,
          // The server's worker threads inherit this, and load their TypeScript sources through it.
          execArgv: ['--require', 'tsx/cjs'],
        },
      },
    ],
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 6),
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
