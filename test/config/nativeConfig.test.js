import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Android grants these at installation, with no prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const runExpoCommand = (executableName, ...commandArguments) => {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  const output = execFileSync(process.execPath, [executablePath, ...commandArguments, '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
};

/** Returns the permissions that Gradle merges into a release build from the manifests of the autolinked packages. */
const readLibraryPermissions = () => {
  const { modules } = runExpoCommand('autolinking', 'resolve', '--platform', 'android');
  const { dependencies } = runExpoCommand('autolinking', 'react-native-config', '--platform', 'android');
  const gradleProjects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return gradleProjects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((manifestXml) => [...manifestXml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permissionName]) => permissionName);
};

let androidManifest;
let infoPlist;

// Introspection runs the config plugins of `expo prebuild` in memory and writes no native project.
beforeAll(() => {
  const { android, ios } = runExpoCommand('cli', 'config', '--type', 'introspect')._internal.modResults;
  androidManifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

describe('generated Android manifest', () => {
  it("has the camera as its only runtime permission after merging the libraries' manifests", () => {
    const declarations = androidManifest['uses-permission'].map((element) => element.$);
    const getName = (declaration) => declaration['android:name'];
    const removedPermissions = declarations
      .filter((declaration) => declaration['tools:node'] === 'remove')
      .map(getName);
    const libraryPermissions = readLibraryPermissions();

    const runtimePermissions = [...new Set([...declarations.map(getName), ...libraryPermissions])].filter(
      (permission) => !removedPermissions.includes(permission) && !INSTALL_TIME_PERMISSIONS.includes(permission),
    );

    expect(libraryPermissions).toContain('android.permission.READ_EXTERNAL_STORAGE');
    expect(runtimePermissions).toEqual(['android.permission.CAMERA']);
  });

  it('disables backup', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('does not allow plain HTTP in a release build', () => {
    expect(androidManifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('does not lock the orientation', () => {
    expect(androidManifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('generated Info.plist', () => {
  it('has the camera as its only usage description in a release build', () => {
    // expo-dev-launcher removes its own local network description from a release build, by this text.
    const usageKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !infoPlist[key].includes('Expo Dev Launcher'),
    );

    expect(usageKeys).toEqual(['NSCameraUsageDescription']);
  });

  it('does not lock the orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it("follows the system's light or dark appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
