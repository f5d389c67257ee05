// Checks what can be checked of the release builds without Xcode or the Android
// SDK: both bundles, their Hermes compilation, autolinking and codegen.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const API_URL = 'https://api.ringwell.invalid';
const NON_RELEASE_PATH = /^(dev|test)\/|\/__tests__\//;
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const resolvePath = (...segments) =>
  path.resolve(PROJECT_DIRECTORY, ...segments);
const readJson = async file => JSON.parse(await readFile(file, 'utf8'));
const formatSize = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const runCommand = (command, args) =>
  promisify(execFile)(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, RINGWELL_API_URL: API_URL },
    maxBuffer: 64 * 1024 * 1024,
  });
const runNode = (...args) => runCommand(process.execPath, args);

const buildBundle = (platform, bundleFile) =>
  runNode(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${bundleFile}.assets`,
  );

const checkBundle = async bundleFile => {
  const { sources } = await readJson(`${bundleFile}.map`);
  const nonReleaseFiles = sources
    .map(source => path.relative(PROJECT_DIRECTORY, resolvePath(source)))
    .map(file => file.replaceAll(path.sep, '/'))
    .filter(file => NON_RELEASE_PATH.test(file));
  if (nonReleaseFiles.length > 0) {
    throw new Error(`contains non-release code: ${nonReleaseFiles.join(', ')}`);
  }

  const bundle = await readFile(bundleFile);
  if (!bundle.includes(API_URL)) {
    throw new Error('does not contain the value of RINGWELL_API_URL');
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${formatSize(bundle.length)} exceeds the limit of ${formatSize(MAX_BUNDLE_BYTES)}`,
    );
  }
  return `${formatSize(bundle.length)}, ${sources.length} modules`;
};

const compileBytecode = async bundleFile => {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_BY_HOST[host]) {
    return `NOT CHECKED: hermes-compiler has no hermesc binary for ${host}`;
  }
  const bytecodeFile = `${bundleFile}.hbc`;
  await runCommand(
    resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_BY_HOST[host]),
    ['-emit-binary', '-O', '-w', '-out', bytecodeFile, bundleFile],
  );
  return `${formatSize((await stat(bytecodeFile)).size)} of bytecode`;
};

const checkAutolinking = async platform => {
  const { stdout } = await runNode(REACT_NATIVE_CLI, 'config');
  const { project, dependencies: linked } = JSON.parse(stdout);
  if (!project[platform]) {
    throw new Error(`no native project found in ${platform}/`);
  }

  const { dependencies } = await readJson(resolvePath('package.json'));
  const nativeNames = Object.keys(dependencies).filter(name =>
    existsSync(resolvePath('node_modules', name, 'android/build.gradle')),
  );
  const unlinkedNames = nativeNames.filter(
    name => !linked[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`not linked: ${unlinkedNames.join(', ')}`);
  }
  return `${nativeNames.length} libraries`;
};

const runCodegen = async (platform, outputDirectory) => {
  await runNode(
    CODEGEN_SCRIPT,
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    outputDirectory,
  );
  const entries = await readdir(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return `${entries.filter(entry => entry.isFile()).length} files`;
};

const reportCheck = async (label, check) => {
  try {
    console.log(`${label}: ${await check()}`);
  } catch (error) {
    console.error(`${label}: FAILED: ${error.message}${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
};

const checkPlatform = async (platform, outputDirectory) => {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  await reportCheck(`${platform} bundle`, async () => {
    await buildBundle(platform, bundleFile);
    return checkBundle(bundleFile);
  });
  if (existsSync(bundleFile)) {
    await reportCheck(`${platform} Hermes`, () => compileBytecode(bundleFile));
  }
  await reportCheck(`${platform} autolinking`, () =>
    checkAutolinking(platform),
  );
  await reportCheck(`${platform} codegen`, () =>
    runCodegen(platform, path.join(outputDirectory, `${platform}-codegen`)),
  );
};

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'ringwell-native-'));
for (const platform of PLATFORMS) {
  await checkPlatform(platform, outputDirectory);
}
await rm(outputDirectory, { recursive: true });
