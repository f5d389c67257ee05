import { transformAsync } from '@babel/core';
import { defineConfig, loadEnv } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const babelPlugins = ['react-native-worklets/plugin'];

// Pre-bundled dependencies skip the Babel step of rnw(), and these ones contain worklets.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|gifted-chat|zoom-[a-z]+)\/.*\.js$/,
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: babelPlugins,
      });
      return result.code;
    },
  },
};

export default defineConfig(({ mode }) => {
  const { API_PORT = '5050', PREVIEW_PORT = '5173' } = loadEnv(
    mode,
    import.meta.dirname,
    ['API_PORT', 'PREVIEW_PORT'],
  );
  const target = `http://127.0.0.1:${API_PORT}`;
  const removeApiPrefix = path => path.replace(/^\/api/, '');
  const server = {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/socket.io': { target, rewrite: removeApiPrefix, ws: true },
      '/api/': { target, rewrite: removeApiPrefix, changeOrigin: true },
    },
  };

  return {
    root: 'dev/preview',
    plugins: [rnw({ babel: { plugins: babelPlugins } })],
    optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin] } },
    build: {
      outDir: '../../dist/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 20_000,
    },
    server,
    preview: server,
  };
});
