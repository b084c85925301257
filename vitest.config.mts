import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts` in Node. Jest runs `*.test.tsx` with the React Native presets.
export default defineConfig({
  test: {
    include: ['{app,common,dev,scripts,server,test}/**/*.test.ts'],
    setupFiles: ['test/setup/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
