import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const serverDirectory = import.meta.dirname;
const { dependencies } = JSON.parse(
  await readFile(`${serverDirectory}/package.json`, 'utf8'),
);

await rm(`${serverDirectory}/dist`, { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  entryPoints: {
    main: 'src/main.ts',
    'job-worker': 'src/job-worker.ts',
    'photo-worker': 'src/features/media/photo-process.ts',
    'payslip-worker': 'src/features/payslips/pdf/render-payslip.ts',
    'import-worker': 'src/features/imports/file/parse-file.ts',
  },
  // The root's tsconfig.json extends a package that a server-only install lacks.
  tsconfig: 'tsconfig.json',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the one bundled dependency.
  external: Object.keys(dependencies).filter(name => name !== '@muster/domain'),
  logLevel: 'warning',
});
