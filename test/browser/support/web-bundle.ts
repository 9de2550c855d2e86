import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  LOCAL_DIRECTORY,
  PROJECT_ROOT,
  WEB_METRO_CONFIG_PATH,
} from '../../../dev/paths';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'web');
const SOURCE_DIRECTORIES = ['src', 'domain/src', 'dev'];
const SOURCE_FILES = [
  'App.tsx',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

function computeSourceFingerprint(): string {
  const nestedFiles = SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(path.join(PROJECT_ROOT, directory), {
      recursive: true,
      encoding: 'utf8',
    }).map(file => path.join(directory, file)),
  );
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...nestedFiles].sort()) {
    hash.update(`${file}:${statSync(path.join(PROJECT_ROOT, file)).mtimeMs}\n`);
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOtherBundles(currentName: string): Promise<void> {
  const staleNames = readdirSync(OUTPUT_DIRECTORY).filter(
    name => !name.startsWith(currentName),
  );
  await Promise.all(
    staleNames.map(name =>
      rm(path.join(OUTPUT_DIRECTORY, name), { force: true }),
    ),
  );
}

/**
 * Resolves with the path of the app's web bundle, building it if any source
 * changed. Development mode keeps React's and the libraries' warnings.
 */
export async function buildWebBundle(): Promise<string> {
  const fingerprint = computeSourceFingerprint();
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${fingerprint}.js`);
  if (existsSync(bundlePath)) {
    return bundlePath;
  }
  // Test files run in parallel, so each builds to its own path and renames it.
  const temporaryPath = path.join(
    OUTPUT_DIRECTORY,
    `${fingerprint}-${process.pid}.js`,
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await removeOtherBundles(fingerprint);
  await promisify(execFile)(
    path.join(PROJECT_ROOT, 'node_modules/.bin/metro'),
    [
      'build',
      'dev/preview/app-entry.ts',
      `--config=${WEB_METRO_CONFIG_PATH}`,
      '--platform=web',
      '--dev',
      '--minify=false',
      `--out=${temporaryPath}`,
    ],
    { cwd: PROJECT_ROOT },
  );
  await rename(temporaryPath, bundlePath);
  return bundlePath;
}
