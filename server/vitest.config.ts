import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/templateDatabase.ts',
    // Each worker opens up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
