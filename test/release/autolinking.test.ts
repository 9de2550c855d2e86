import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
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

/** Runs codegen before the enclosing tests, and returns a reader of its files. */
function setUpCodegen(platform: 'android' | 'ios') {
  const directory = path.join(outputDirectory, platform);
  before(() =>
    runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${directory}`,
    ]),
  );

  return function readGeneratedFile(fileName: string): string {
    const filePath = readdirSync(directory, {
      recursive: true,
      encoding: 'utf8',
    }).find(file => path.basename(file) === fileName);
    assert.ok(filePath, `Codegen wrote no ${fileName} for ${platform}.`);
    return readFileSync(path.join(directory, filePath), 'utf8');
  };
}

function listMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(([, group]) => group);
}

describe('codegen for Android', () => {
  const readGeneratedFile = setUpCodegen('android');

  it("generates the libraries' interfaces", () => {
    assert.ok(readGeneratedFile('RNBackgroundGeolocation.h'));
    assert.ok(readGeneratedFile('RNBackgroundFetchSpec.h'));
  });

  it("puts the boot clock's interface in the package that it imports", () => {
    assert.match(
      readGeneratedFile('NativeBootClockSpec.java'),
      /^package com\.facebook\.fbreact\.specs;/m,
    );
  });

  it('declares the methods that the boot clock implements', () => {
    const spec = readGeneratedFile('NativeBootClockSpec.java');
    const module = readProjectFile(
      'android/app/src/main/java/app/muster/employee/BootClockModule.kt',
    );

    assert.deepEqual(listMatches(spec, /abstract \w+ (\w+)\(\);/g), [
      'getBootId',
      'getUptimeMs',
    ]);
    assert.deepEqual(listMatches(module, /override fun (\w+)\(\)/g), [
      'getBootId',
      'getUptimeMs',
    ]);
  });
});

describe('codegen for iOS', () => {
  const readGeneratedFile = setUpCodegen('ios');

  it("generates the libraries' interfaces", () => {
    assert.ok(readGeneratedFile('RNBackgroundGeolocation.h'));
    assert.ok(readGeneratedFile('RNBackgroundFetchSpec.h'));
  });

  it('declares the methods that the boot clock implements', () => {
    const methodPattern = /^- (\(\w+ \*\)get\w+)[; ]/gm;
    const expectedMethods = [
      '(NSString *)getBootId',
      '(NSNumber *)getUptimeMs',
    ];

    assert.deepEqual(
      listMatches(readGeneratedFile('MusterSpecs.h'), methodPattern),
      expectedMethods,
    );
    assert.deepEqual(
      listMatches(readProjectFile('ios/Muster/BootClock.mm'), methodPattern),
      expectedMethods,
    );
  });

  it("registers the boot clock's class", () => {
    assert.match(
      readGeneratedFile('RCTModuleProviders.mm'),
      /@"BootClock": @"BootClock"/,
    );
  });
});
