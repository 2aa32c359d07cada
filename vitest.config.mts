import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{device,domain,outbox,server}/**/*.test.ts'],
    // The server's worker threads inherit this, and load their TypeScript sources through it.
    execArgv: ['--require', 'tsx/cjs'],
    // Each worker imports the server once. Test files stay independent, because each builds its own server and database.
    isolate: false,
    // More workers could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
