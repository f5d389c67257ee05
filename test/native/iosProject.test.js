import { readFileSync } from 'node:fs';
import plist from 'plist';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, readProjectFile } from './readProjectFile';

const parsePlist = file => plist.parse(readProjectFile(`ios/Ringwell/${file}`));

const info = parsePlist('Info.plist');
const appDelegate = readProjectFile('ios/Ringwell/AppDelegate.swift');
const xcodeProject = readProjectFile('ios/Ringwell.xcodeproj/project.pbxproj');

it.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('explains %s', key => {
  expect(info[key]).toMatch(/^Ringwell .+\.$/);
});

it('compiles the handlers of the permissions that the app requests', () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "setup_permissions(['Bluetooth', 'Camera'])",
  );
});

it('declares the Bluetooth and fetch background modes', () => {
  expect(info.UIBackgroundModes).toEqual(['bluetooth-central', 'fetch']);
});

it('registers the background fetch task at launch', () => {
  expect(info.BGTaskSchedulerPermittedIdentifiers).toContain(
    'com.transistorsoft.fetch',
  );
  expect(appDelegate).toContain('.sharedInstance().didFinishLaunching()');
});

it('is entitled to time-sensitive notifications', () => {
  expect(parsePlist('Ringwell.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

it('forbids cleartext HTTP', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

it('excludes stored data from backups', () => {
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

it('patches the keychain so that a locked phone can read the token', () => {
  const name = 'react-native-encrypted-storage';
  expect(
    readProjectFile(`patches/${name}+${dependencies[name]}.patch`),
  ).toContain('kSecAttrAccessibleAfterFirstUnlockThisDeviceOnly');
});

it('takes the Bugsnag key from a build setting', () => {
  expect(info.bugsnag.apiKey).toBe('$(RINGWELL_BUGSNAG_API_KEY)');
});

it('records no request or log breadcrumbs', () => {
  expect(appDelegate).toContain('enabledBreadcrumbTypes = [.state]');
});

it('registers the icon font', () => {
  expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
});

it('can query for apps that open tel and https URLs', () => {
  expect(info.LSApplicationQueriesSchemes).toEqual(['https', 'tel']);
});

it('declares health data, and no tracking, in the privacy manifest', () => {
  expect(parsePlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: expect.arrayContaining([
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      }),
    ]),
  });
});

it('renders the component that app.json names', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

it('uses the dev entry in the Debug configuration only', () => {
  const configurations = [
    ...xcodeProject.matchAll(/ENTRY_FILE = dev\/index\.js;[^]*?name = (\w+);/g),
  ];
  expect(configurations.map(([, name]) => name)).toEqual(['Debug']);
});

it('has a 1024-pixel app icon without an alpha channel', () => {
  const png = readFileSync(
    `${PROJECT_DIRECTORY}/ios/Ringwell/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
  );
  const RGB_COLOR_TYPE = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  }).toEqual({ width: 1024, height: 1024, colorType: RGB_COLOR_TYPE });
});
