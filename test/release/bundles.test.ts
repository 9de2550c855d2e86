import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import {
  createOutputDirectory,
  PROJECT_ROOT,
  resolveProjectPath,
  runCommand,
  runReactNative,
} from './support';

const MAX_BYTECODE_BYTES = 6_000_000;
const SHIPPED_PATH_PATTERN =
  /^(index\.js|App\.tsx|app\.json|__prelude__|(src|domain\/src|(domain\/)?node_modules)\/.+)$/;
const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const outputDirectory = createOutputDirectory();

function describeBundle(platform: 'android' | 'ios') {
  describe(platform, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    let sourcePaths: string[];

    before(async () => {
      await runReactNative(
        [
          'bundle',
          `--platform=${platform}`,
          '--config=test/transformers/metro.config.cjs',
          '--entry-file=index.js',
          '--dev=false',
          // Gradle and Xcode leave minification to hermesc.
          '--minify=false',
          `--bundle-output=${bundlePath}`,
          `--sourcemap-output=${bundlePath}.map`,
        ],
        { ...process.env, TRANSFORM_DIRECTORY: outputDirectory },
      );
      const { sources } = JSON.parse(
        await readFile(`${bundlePath}.map`, 'utf8'),
      );
      sourcePaths = sources.map((source: string) =>
        path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
      );
    });

    it('contains the native device', () => {
      assert.ok(sourcePaths.includes('src/device/native/native-device.ts'));
    });

    it('contains nothing from dev/, test/ or server/', () => {
      assert.deepEqual(
        sourcePaths.filter(source => !SHIPPED_PATH_PATTERN.test(source)),
        [],
      );
    });

    it('contains no browser renderer', () => {
      assert.deepEqual(
        sourcePaths.filter(source =>
          /\/(react-native-web|react-dom)\//.test(source),
        ),
        [],
      );
    });

    it('compiles to Hermes bytecode within the size budget', async context => {
      const bytecodePath = `${bundlePath}.hbc`;
      await runCommand(HERMESC_PATH, [
        '-emit-binary',
        '-O',
        '-w',
        // As in both native builds, debug information goes to the source map.
        '-output-source-map',
        `-out=${bytecodePath}`,
        bundlePath,
      ]);

      const { size } = await stat(bytecodePath);
      context.diagnostic(`${platform} bytecode: ${(size / 1e6).toFixed(2)} MB`);
      assert.ok(
        size < MAX_BYTECODE_BYTES,
        `The bytecode has ${size} bytes; the budget is ${MAX_BYTECODE_BYTES}.`,
      );
    });
  });
}

// The second platform reuses the modules that the first has transformed.
describe('the release bundle', () => {
  describeBundle('android');
  describeBundle('ios');
});
