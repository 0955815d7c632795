import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser builds as `.web.js` files. The app has none of its own.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the Worklets Babel plugin on the app's source, as Metro does. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\.tsx?$/,
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../generated',
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  plugins: [react({ jsxImportSource: 'nativewind' }), workletsPlugin],
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  css: { postcss: { plugins: [tailwindcss()] } },
  optimizeDeps: {
    include: ['react-native-svg'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1', port: 5391 },
}));
