import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const { API_PORT, INBOX_PORT, PREVIEW_PORT } = process.env;

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser code as .web.js, and JSX in .js files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

function buildProxy(prefix, port) {
  return {
    target: `http://127.0.0.1:${port}`,
    rewrite: path => path.slice(prefix.length),
    ws: true,
  };
}

const server = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': buildProxy('/api', API_PORT),
    '/inbox/': buildProxy('/inbox', INBOX_PORT),
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../node_modules/.vite'),
  logLevel: 'warn',
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [
        resolvePath('preview/index.html'),
        resolvePath('preview/phone.html'),
      ],
      moduleTypes,
    },
  },
  server,
  preview: server,
}));
