import { execFileSync } from 'node:child_process';
import { SESSION_FILE } from '@/types/sharedSession';

const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
const { android, ios } = JSON.parse(execFileSync(process.execPath, command))._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('the app asks only for permissions that it uses', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  // For the purchase check, the whistle and haptics. The image picker's own manifest adds the camera,
  // which needs storage up to Android 9.
  const named = ({ $ }) =>
    [$['android:name'].split('.').at(-1), $['android:maxSdkVersion'] ?? []].flat().join(' to API ');
  expect(asked.map(named).sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE to API 28',
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('Android backup is off', () => expect(application.$['android:allowBackup']).toBe('false'));

test('both systems hand session files to the app', () => {
  const accepted = application.activity[0]['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $),
  );
  for (const type of [SESSION_FILE.mimeType, 'application/octet-stream']) {
    expect(accepted).toContainEqual({ 'android:scheme': 'content', 'android:mimeType': type });
  }
  expect(ios.infoPlist).toMatchObject({
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [{ LSItemContentTypes: [SESSION_FILE.UTI] }],
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: SESSION_FILE.UTI,
        UTTypeTagSpecification: { 'public.filename-extension': [SESSION_FILE.extension] },
      },
    ],
  });
});
