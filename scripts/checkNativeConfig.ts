// Generates the native projects in a temporary directory and checks their release settings.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import trackingPromptText from '../assets/trackingPromptText.json';
import { dependencies } from '../package.json';
import { runExpo } from './runExpo';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function generateNativeProjects(projectDirectory: string) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install']);
}

/** Gradle merges these into the app's manifest. `expo` depends on the last two. */
function getLibraryManifestPaths(): string[] {
  return [...Object.keys(dependencies), 'expo-file-system', 'expo-modules-core']
    .map((packageName) => path.join('node_modules', packageName, 'android', MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
}

async function getMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

async function checkAndroidProject(androidDirectory: string) {
  const manifestPath = path.join(androidDirectory, 'app', MANIFEST_PATH);
  const permissions = await getMergedPermissions([manifestPath, ...getLibraryManifestPaths()]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  assert.equal(application.$['android:allowBackup'], 'false');

  const gradleProperties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=100$/m);
  assert.match(gradleProperties, /^edgeToEdgeEnabled=true$/m);
}

function checkIosProject(iosDirectory: string) {
  for (const [languageCode, text] of Object.entries(trackingPromptText)) {
    const stringsPath = `Kitna/Supporting/${languageCode}.lproj/InfoPlist.strings`;
    const strings = readFileSync(path.join(iosDirectory, stringsPath), 'utf8');
    assert(strings.includes(text), `${stringsPath} lacks the tracking prompt text`);
  }
}

async function checkNativeConfig() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kitna-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    await checkAndroidProject(path.join(projectDirectory, 'android'));
    checkIosProject(path.join(projectDirectory, 'ios'));
    console.log('The native projects have the expected release settings');
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}

void checkNativeConfig();
