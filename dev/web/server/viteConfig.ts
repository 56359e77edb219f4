import { join, resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

export const PROJECT_ROOT = resolve(__dirname, '../../..');

/** Libraries keep their browser code in `.web` files. */
const extensions = ['.web', ''].flatMap((platform) =>
  ['.tsx', '.ts', '.mjs', '.js', '.json'].map((type) => platform + type),
);
/** react-native-toast-message ships JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    mode,
    configFile: false,
    root: join(PROJECT_ROOT, 'dev/web'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: {
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
  };
}
