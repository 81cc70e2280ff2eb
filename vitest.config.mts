import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [
    {
      name: 'sql-as-string',
      transform: (source, id) =>
        id.endsWith('.sql') ? `export default ${JSON.stringify(source)};` : undefined,
    },
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    coverage: {
      include: ['src/{domain,db,services}/**/*.ts'],
      // Device adapters need native modules, which Node cannot load.
      exclude: ['**/device[A-Z]*.ts', '**/generated/**'],
      reporter: ['text', 'html'],
    },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,dev}/**/*.test.ts'], exclude: ['dev/contract/**'] },
      },
      {
        extends: true,
        test: { name: 'contract', include: ['dev/contract/**/*.test.ts'], hookTimeout: 180_000 },
      },
    ],
  },
});
