import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Featherline/Info.plist';

/** Returns the first group of each match, sorted. */
function findMatches(filePath: string, pattern: RegExp) {
  const text = readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}

describe('the Android project', () => {
  test('declares exactly the permissions in use', () => {
    expect(
      findMatches(
        MANIFEST_PATH,
        /\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
      ),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that libraries merge in', () => {
    expect(
      findMatches(
        MANIFEST_PATH,
        /\.permission\.(\w+)"[^>]*tools:node="remove"/g,
      ),
    ).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});

describe('the iOS project', () => {
  test('has a usage description for exactly the permissions in use', () => {
    expect(
      findMatches(
        INFO_PLIST_PATH,
        /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g,
      ),
    ).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'LocationWhenInUse',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  test('compiles exactly the permission handlers in use', () => {
    expect(findMatches('ios/Podfile', /^setup_permissions\((.*)\)/gm)).toEqual([
      "['Camera', 'LocationWhenInUse', 'PhotoLibraryAddOnly']",
    ]);
  });

  test('has fetch as its only background mode', () => {
    expect(
      findMatches(
        INFO_PLIST_PATH,
        /UIBackgroundModes<\/key>\s*<array>\s*(.*?)\s*<\/array>/gs,
      ),
    ).toEqual(['<string>fetch</string>']);
  });

  test('has no App Transport Security exception', () => {
    expect(findMatches(INFO_PLIST_PATH, /<key>(\w+)</g)).not.toContain(
      'NSAppTransportSecurity',
    );
  });

  test('registers every bundled font', () => {
    expect(findMatches(INFO_PLIST_PATH, /<string>(.+\.ttf)</g)).toEqual(
      readdirSync(path.join(APP_DIRECTORY, 'assets/fonts')).sort(),
    );
  });

  test('declares the collected data in its privacy manifest', () => {
    expect(
      findMatches(
        'ios/Featherline/PrivacyInfo.xcprivacy',
        /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g,
      ),
    ).toEqual([
      'DeviceID',
      'EmailAddress',
      'Health',
      'Name',
      'OtherDataTypes',
      'OtherUserContent',
      'PhoneNumber',
      'PreciseLocation',
      'PurchaseHistory',
      'UserID',
    ]);
  });
});

describe('the iOS API_URL check', () => {
  let projectDirectory: string;

  beforeEach(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'featherline-'));
    mkdirSync(path.join(projectDirectory, 'ios'));
  });

  afterEach(() => rmSync(projectDirectory, { recursive: true }));

  function getExitCode(configuration: string) {
    return spawnSync(
      path.join(APP_DIRECTORY, 'ios/scripts/check-release-api-url.sh'),
      {
        env: {
          PATH: process.env.PATH,
          CONFIGURATION: configuration,
          SRCROOT: path.join(projectDirectory, 'ios'),
        },
      },
    ).status;
  }

  test.each([
    ['Debug', 0],
    ['Release', 1],
  ])('a %s build without .env exits with %i', (configuration, expected) => {
    expect(getExitCode(configuration)).toBe(expected);
  });

  test.each([
    ['API_URL=https://api.example.com', 0],
    ['API_URL="https://api.example.com"', 0],
    ['API_URL=http://api.example.com', 1],
    ['# API_URL=https://api.example.com', 1],
    ['API_URL=https://api.example.com\nAPI_URL=http://api.example.com', 1],
  ])('a Release build with %j exits with %i', (envText, expected) => {
    writeFileSync(path.join(projectDirectory, '.env'), envText);

    expect(getExitCode('Release')).toBe(expected);
  });
});
