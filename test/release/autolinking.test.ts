import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import {
  createOutputDirectory,
  readProjectFile,
  resolveProjectPath,
  runReactNative,
} from './support';

const outputDirectory = createOutputDirectory();

const nativePackages = Object.keys(
  JSON.parse(readProjectFile('package.json')).dependencies,
).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(resolveProjectPath('node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
);

it('autolinks every native dependency on both platforms', async () => {
  const { dependencies } = JSON.parse(await runReactNative(['config']));

  const linkedPackages = Object.keys(dependencies).filter(
    name =>
      dependencies[name].platforms.android && dependencies[name].platforms.ios,
  );
  assert.deepEqual(linkedPackages.sort(), nativePackages.sort());
});

for (const platform of ['android', 'ios']) {
  it(`generates the ${platform} interfaces of the native modules`, async () => {
    const platformDirectory = path.join(outputDirectory, platform);

    await runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${platformDirectory}`,
    ]);

    const fileNames = readdirSync(platformDirectory, {
      recursive: true,
      encoding: 'utf8',
    }).map(file => path.basename(file));
    assert.ok(fileNames.includes('RNBackgroundGeolocation.h'));
    assert.ok(fileNames.includes('RNKeychainSpec.h'));
  });
}
