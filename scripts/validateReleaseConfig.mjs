// Fails a release build whose environment is incomplete. Gradle and Xcode run it.
// Usage: node scripts/validateReleaseConfig.mjs android|ios

const SIGNING_VARIABLES = {
  android: [
    'RINGWELL_KEYSTORE_FILE',
    'RINGWELL_KEYSTORE_PASSWORD',
    'RINGWELL_KEY_ALIAS',
    'RINGWELL_KEY_PASSWORD',
  ],
  ios: ['RINGWELL_APPLE_TEAM_ID'],
};

const listProblems = (platform, environment) => {
  const { RINGWELL_API_URL = '', RINGWELL_BUGSNAG_API_KEY = '' } = environment;
  const problems = SIGNING_VARIABLES[platform]
    .filter(name => !environment[name])
    .map(name => `${name} is not set.`);

  if (
    !RINGWELL_API_URL.startsWith('https://') ||
    !URL.canParse(RINGWELL_API_URL)
  ) {
    problems.push(
      `RINGWELL_API_URL must be an https:// URL, received "${RINGWELL_API_URL}".`,
    );
  }
  if (!/^[0-9a-f]{32}$/i.test(RINGWELL_BUGSNAG_API_KEY)) {
    problems.push('RINGWELL_BUGSNAG_API_KEY must be 32 hexadecimal digits.');
  }
  return problems;
};

const problems = listProblems(process.argv[2], process.env);
problems.forEach(problem => console.error(`error: ${problem}`));
process.exitCode = problems.length > 0 ? 1 : 0;
