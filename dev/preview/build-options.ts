import type { BuildOptions } from 'esbuild';
import { PROJECT_ROOT } from '../paths';

/**
 * How esbuild bundles an entry point in this directory, with react-native-web as
 * the renderer. Development mode keeps React's and the libraries' warnings.
 */
export function createBuildOptions(entryName: string) {
  return {
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [`./dev/preview/${entryName}`],
    outfile: `${entryName}.js`,
    write: false,
    bundle: true,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['react-native', 'browser', 'module', 'main'],
    // React Native's libraries publish web variants, JSX in .js files, and images.
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    define: {
      __DEV__: 'true',
      'process.env.NODE_ENV': '"development"',
      global: 'globalThis',
    },
  } satisfies BuildOptions;
}
