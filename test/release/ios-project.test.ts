import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import {
  PBXFileReference,
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import plist, { type PlistObject } from 'plist';
import {
  createOutputDirectory,
  readProjectFile,
  resolveProjectPath,
  runCommand,
} from './support';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const LANGUAGES = readdirSync(resolveProjectPath('src/i18n/locales'), {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const FONT_FILES = readdirSync(resolveProjectPath('assets/fonts')).filter(
  file => file.endsWith('.ttf'),
);

const outputDirectory = createOutputDirectory();

function readUsageTexts(language: string): Record<string, string> {
  const source = readProjectFile(
    `ios/Muster/${language}.lproj/InfoPlist.strings`,
  );
  const entries = [...source.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

describe('Info.plist', () => {
  const info = plist.parse(
    readProjectFile('ios/Muster/Info.plist'),
  ) as PlistObject;

  it('has the English usage text of every permission', () => {
    const { PreciseLocation, ...expectedTexts } = readUsageTexts('en');

    assert.deepEqual(
      Object.fromEntries(USAGE_KEYS.map(key => [key, info[key]])),
      expectedTexts,
    );
    assert.deepEqual(info.NSLocationTemporaryUsageDescriptionDictionary, {
      PreciseLocation,
    });
  });

  for (const language of LANGUAGES) {
    it(`has every usage text in language "${language}"`, () => {
      assert.deepEqual(Object.keys(readUsageTexts(language)), [
        ...USAGE_KEYS,
        'PreciseLocation',
      ]);
    });
  }

  it('permits the tracker and the periodic task', () => {
    assert.deepEqual(info.UIBackgroundModes, ['fetch', 'location']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.transistorsoft.fetch',
    ]);
  });

  it('takes the tracker licence from a build setting', () => {
    assert.equal(info.TSLocationManagerLicense, '$(MUSTER_TRACKER_LICENSE)');
  });

  it('allows cleartext HTTP only on the local network', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('registers every bundled font', () => {
    assert.deepEqual(info.UIAppFonts, FONT_FILES);
  });

  it('has one scene, with its delegate', () => {
    assert.deepEqual(info.UIApplicationSceneManifest, {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    });
  });

  it('launches with the splash storyboard', () => {
    assert.equal(info.UILaunchStoryboardName, 'BootSplash');
  });
});

describe('the Xcode project', () => {
  const objects = [
    ...XcodeProject.open(
      resolveProjectPath('ios/Muster.xcodeproj/project.pbxproj'),
    ).values(),
  ];

  it('references only files that exist or that a build generates', () => {
    const missingPaths = objects
      .filter(object => PBXFileReference.is(object))
      .filter(reference => reference.props.sourceTree === '<group>')
      .map(reference =>
        // getRealPath() does not support the children of a variant group.
        reference.props.path?.includes('.lproj/')
          ? resolveProjectPath('ios', reference.props.path)
          : reference.getRealPath(),
      )
      .filter(file => !file.includes('/Pods/') && !existsSync(file));

    assert.deepEqual(missingPaths, []);
  });

  it('copies the fonts, splash, icon, translations and privacy manifest', () => {
    const resourceNames = objects
      .filter(object => PBXResourcesBuildPhase.is(object))
      .flatMap(phase => phase.getFileReferences())
      .map(reference => reference?.getDisplayName());

    assert.deepEqual(resourceNames.sort(), [
      'BootSplash.storyboard',
      'Colors.xcassets',
      'Images.xcassets',
      'InfoPlist.strings',
      ...FONT_FILES,
      'OFL.txt',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  it('compiles every source file', () => {
    const compiledNames = objects
      .filter(object => PBXSourcesBuildPhase.is(object))
      .flatMap(phase => phase.getFileReferences())
      .map(reference => reference?.getDisplayName());

    assert.deepEqual(
      compiledNames.sort(),
      readdirSync(resolveProjectPath('ios/Muster')).filter(file =>
        /\.(swift|mm?)$/.test(file),
      ),
    );
  });

  it('raises the deployment target of every pod target', () => {
    assert.match(
      readProjectFile('ios/Podfile'),
      /pods_project\.targets\.flat_map[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = MIN_IOS_VERSION/,
    );
  });

  it("starts React Native at launch, in the app delegate's window", () => {
    assert.match(
      readProjectFile('ios/Muster/AppDelegate.swift'),
      /var window: UIWindow\?[^]*didFinishLaunchingWithOptions[^]*startReactNative/,
    );
  });

  it('compiles a handler for every permission that the app requests', () => {
    assert.match(
      readProjectFile('ios/Podfile'),
      /%w\[Camera LocationAccuracy LocationAlways LocationWhenInUse Notifications\]/,
    );
  });

  it('starts debug builds from the development entry', () => {
    assert.match(
      readProjectFile('ios/Muster/AppDelegate.swift'),
      /#if DEBUG\n.*forBundleRoot: "dev\/phone\/index"/,
    );
  });
});

describe('the release settings check', () => {
  function checkSettings(settings: {
    configuration: string;
    license: string;
    serverUrl: string;
    privacyPolicyUrl: string;
  }) {
    const envFilePath = path.join(outputDirectory, '.env');
    writeFileSync(
      envFilePath,
      `SERVER_URL=${settings.serverUrl}\nPRIVACY_POLICY_URL=${settings.privacyPolicyUrl}\n`,
    );
    return runCommand('sh', ['ios/check-release-settings.sh'], {
      ...process.env,
      CONFIGURATION: settings.configuration,
      ENVFILE: envFilePath,
      MUSTER_TRACKER_LICENSE: settings.license,
      SRCROOT: resolveProjectPath('ios'),
    });
  }

  const validSettings = {
    configuration: 'Release',
    license: 'test-license',
    serverUrl: 'https://muster.example.com',
    privacyPolicyUrl: 'https://example.com/privacy',
  };

  it('passes complete settings', () =>
    assert.doesNotReject(checkSettings(validSettings)));

  it('fails a release without the tracker licence', () =>
    assert.rejects(
      checkSettings({ ...validSettings, license: '' }),
      /MUSTER_TRACKER_LICENSE is not set/,
    ));

  it('fails a release with an HTTP server', () =>
    assert.rejects(
      checkSettings({
        ...validSettings,
        serverUrl: 'http://muster.example.com',
      }),
      /must use HTTPS/,
    ));

  it('fails a release without a privacy policy', () =>
    assert.rejects(
      checkSettings({ ...validSettings, privacyPolicyUrl: '' }),
      /PRIVACY_POLICY_URL/,
    ));

  it('requires nothing of a debug build', () =>
    assert.doesNotReject(
      checkSettings({
        configuration: 'Debug',
        license: '',
        serverUrl: '',
        privacyPolicyUrl: '',
      }),
    ));
});
