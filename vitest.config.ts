import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts file. Jest runs the *.test.tsx files, which need React Native's presets.
export default defineConfig({
  test: {
    // The default leaves one core idle, which doubles the time on two.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{e2e,native}/**'],
          setupFiles: ['test/support/seed-property-tests.ts'],
          testTimeout: 30_000,
          hookTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: ['test/e2e/global-setup.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
      { test: { name: 'native', include: ['test/native/*.test.ts'], testTimeout: 60_000, hookTimeout: 900_000 } },
    ],
  },
});
