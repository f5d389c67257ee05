import { spawnSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from './readProjectFile';

const IOS_ENVIRONMENT = {
  RINGWELL_API_URL: 'https://api.example.org',
  RINGWELL_BUGSNAG_API_KEY: '0'.repeat(32),
  RINGWELL_APPLE_TEAM_ID: 'ABCDE12345',
};

const runValidation = (platform, overrides) =>
  spawnSync(process.execPath, ['scripts/validateReleaseConfig.mjs', platform], {
    cwd: PROJECT_DIRECTORY,
    env: { ...IOS_ENVIRONMENT, ...overrides },
    encoding: 'utf8',
  });

it('accepts a complete environment', () => {
  expect(runValidation('ios')).toMatchObject({ status: 0, stderr: '' });
});

it.each([
  ['ios', 'RINGWELL_API_URL', 'http://api.example.org'],
  ['ios', 'RINGWELL_API_URL', 'https://'],
  ['ios', 'RINGWELL_BUGSNAG_API_KEY', ''],
  ['android', 'RINGWELL_KEYSTORE_FILE', ''],
])('fails the %s build when %s is "%s"', (platform, name, value) => {
  expect(runValidation(platform, { [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});
