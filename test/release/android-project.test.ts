import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readProjectFile, resolveProjectPath } from './support';

interface PermissionElement {
  'android:name': string;
  'tools:node'?: string;
}

const MAIN_DIRECTORY = 'android/app/src/main';

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
}).parse(readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`), true);
const appGradle = readProjectFile('android/app/build.gradle');
const mainApplication = readProjectFile(
  `${MAIN_DIRECTORY}/java/app/muster/employee/MainApplication.kt`,
);

function listPermissions(mergeRule: 'merge' | 'remove'): string[] {
  const elements: PermissionElement[] = manifest['uses-permission'];
  return elements
    .filter(element => (element['tools:node'] ?? 'merge') === mergeRule)
    .map(element => element['android:name'].replace('android.permission.', ''))
    .sort();
}

function getMetadataValue(name: string): string | undefined {
  const elements: Record<string, string>[] = manifest.application['meta-data'];
  return elements.find(element => element['android:name'] === name)?.[
    'android:value'
  ];
}

describe('the Android manifest', () => {
  it('declares the permissions of the camera, tracker and notifications', () => {
    assert.deepEqual(listPermissions('merge'), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
    ]);
  });

  it('removes the motion and storage permissions that libraries merge in', () => {
    assert.deepEqual(listPermissions('remove'), [
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    ]);
  });

  it('disables backups', () => {
    assert.equal(manifest.application['android:allowBackup'], 'false');
  });

  it('takes the tracker licence from a build setting', () => {
    assert.equal(
      getMetadataValue('com.transistorsoft.locationmanager.license'),
      '${trackerLicense}',
    );
    assert.match(appGradle, /\["trackerLicense"\] = .*MUSTER_TRACKER_LICENSE/);
  });

  it("declares the app as an employer's monitoring tool", () => {
    assert.equal(getMetadataValue('isMonitoringTool'), 'enterprise_management');
  });

  it('starts the activity with the splash theme', () => {
    assert.equal(
      manifest.application.activity['android:theme'],
      '@style/BootTheme',
    );
  });
});

describe('the Android project', () => {
  const resourcePaths = readdirSync(resolveProjectPath(MAIN_DIRECTORY), {
    recursive: true,
    encoding: 'utf8',
  });
  const xmlDocuments = resourcePaths
    .filter(file => file.endsWith('.xml'))
    .map(file => readProjectFile(`${MAIN_DIRECTORY}/${file}`));

  it('has well-formed XML files', () => {
    for (const xml of xmlDocuments) {
      assert.equal(XMLValidator.validate(xml), true);
    }
  });

  it('defines every resource of its own that it references', () => {
    const xml = xmlDocuments.join('\n');
    // Names that start with abc_ belong to AppCompat.
    const references = [...xml.matchAll(/@(\w+)\/(?!abc_)(\w+)/g)];

    const undefinedReferences = references.filter(
      ([, type, name]) =>
        !xml.includes(`<${type} name="${name}"`) &&
        !resourcePaths.some(file =>
          file.match(`^res/${type}[\\w-]*/${name}\\.`),
        ),
    );
    assert.deepEqual(
      undefinedReferences.map(([reference]) => reference),
      [],
    );
  });

  it('signs release builds with the release key', () => {
    assert.match(
      appGradle,
      /release \{\s+signingConfig signingConfigs\.release/,
    );
  });

  it('gives both location libraries one Play Services version', () => {
    assert.match(
      readProjectFile('android/build.gradle'),
      /playServicesLocationVersion = "21\.3\.0"/,
    );
  });

  it('passes kotlinVersion to the Kotlin plugin', () => {
    assert.match(
      readProjectFile('android/build.gradle'),
      /kotlin-gradle-plugin:\$kotlinVersion"/,
    );
  });

  it('checks both addresses before a release build', () => {
    assert.match(appGradle, /\["SERVER_URL", "PRIVACY_POLICY_URL"\]/);
  });

  it('registers the boot clock', () => {
    assert.match(mainApplication, /add\(BootClockPackage\(\)\)/);
  });

  it('starts debug builds from the development entry', () => {
    assert.match(
      mainApplication,
      /if \(BuildConfig\.DEBUG\) "dev\/phone\/index"/,
    );
    assert.ok(existsSync(resolveProjectPath('dev/phone/index.ts')));
  });
});
