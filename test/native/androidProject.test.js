import { readdirSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { PROJECT_DIRECTORY, readProjectFile } from './readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const readMainFile = file => readProjectFile(`${MAIN_DIRECTORY}/${file}`);
const readKotlin = name => readMainFile(`java/com/ringwell/app/${name}.kt`);
const parseXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readMainFile(file));

const { manifest } = parseXml('AndroidManifest.xml');
const { application } = manifest;
const buildScript = readProjectFile('android/app/build.gradle');
const resourceFiles = readdirSync(
  `${PROJECT_DIRECTORY}/${MAIN_DIRECTORY}/res`,
  {
    recursive: true,
  },
)
  .filter(file => file.endsWith('.xml'))
  .map(file => `res/${file}`);

const findPermission = name =>
  manifest['uses-permission'].find(
    permission => permission.name === `android.permission.${name}`,
  );

describe('permissions', () => {
  it.each([
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
  ])('include %s on every Android version', name => {
    expect(findPermission(name)).toEqual({ name: expect.any(String) });
  });

  it.each(['BLUETOOTH', 'BLUETOOTH_ADMIN', 'ACCESS_FINE_LOCATION'])(
    'include %s up to Android 11 only',
    name => {
      expect(findPermission(name).maxSdkVersion).toBe('30');
    },
  );

  it('allow a scan without location access', () => {
    const { usesPermissionFlags } = findPermission('BLUETOOTH_SCAN');
    expect(usesPermissionFlags).toBe('neverForLocation');
  });

  it('omit CAMERA, which would make the camera intent require a prompt', () => {
    expect(findPermission('CAMERA')).toBeUndefined();
  });
});

describe('health data', () => {
  it('is excluded from backups', () => {
    expect(application.allowBackup).toBe('false');
  });

  it('is excluded from device-to-device transfer', () => {
    const rules = parseXml(
      `res/${application.dataExtractionRules.slice(1)}.xml`,
    );
    const { exclude } = rules['data-extraction-rules']['device-transfer'];
    expect(exclude.map(({ domain }) => domain)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });

  it('is not recorded in Bugsnag breadcrumbs', () => {
    expect(readKotlin('MainApplication')).toContain(
      'enabledBreadcrumbTypes = setOf(BreadcrumbType.STATE)',
    );
  });
});

describe('release build', () => {
  it('leaves cleartext traffic to the Gradle plugin, which forbids it', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });

  it('is signed with the key from the environment', () => {
    expect(buildScript).toContain('signingConfig signingConfigs.release');
    expect(buildScript).toContain('readEnvironment("RINGWELL_KEYSTORE_FILE")');
  });

  it('takes the Bugsnag key from the environment', () => {
    expect(application['meta-data'].value).toBe('${bugsnagApiKey}');
    expect(buildScript).toContain(
      '["bugsnagApiKey"] = readEnvironment("RINGWELL_BUGSNAG_API_KEY")',
    );
  });
});

it("gives notifee's foreground service the connectedDevice type", () => {
  expect(application.service).toContainEqual(
    expect.objectContaining({
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'connectedDevice',
      replace: 'android:foregroundServiceType',
    }),
  );
});

it('can query for apps that open tel and https URLs', () => {
  const schemes = manifest.queries.intent.map(({ data }) => data.scheme);
  expect(schemes).toEqual(['tel', 'https']);
});

it('renders the component that app.json names', () => {
  expect(readKotlin('MainActivity')).toContain(`String = "${appName}"`);
});

it('has only well-formed resource files', () => {
  const isMalformed = file =>
    XMLValidator.validate(readMainFile(file)) !== true;
  expect(resourceFiles.filter(isMalformed)).toEqual([]);
});

it('defines every image that it refers to', () => {
  const text = ['AndroidManifest.xml', ...resourceFiles].map(readMainFile);
  const references = [
    ...text.join().matchAll(/@(?:drawable|mipmap)\/(?!abc_)(\w+)/g),
  ].map(([, name]) => name);
  const definitions = resourceFiles.map(file => file.match(/(\w+)\.xml$/)[1]);
  expect(definitions).toEqual(
    expect.arrayContaining([...references, 'ic_notification']),
  );
});
