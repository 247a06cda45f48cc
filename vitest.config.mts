import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': folder('src'), '@tests': folder('tests') } },
  test: {
    include: [
      process.env.CERFA_BLANK ? 'tests/official/*.check.ts' : '{src,tools,tests}/**/*.test.ts',
    ],
    exclude: ['**/*.phone.test.ts'],
    maxWorkers: '100%',
    env: { TZ: 'Europe/Paris' },
    setupFiles: ['tests/support/seedProperties.ts'],
    testTimeout: mode === 'soak' ? 3_600_000 : 120_000,
  },
}));
