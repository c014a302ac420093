import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from '../scripts/expo.js';

const folder = await mkdtemp(join(tmpdir(), 'hallroll-prebuild-'));
const read = (path) => readFile(join(folder, path), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(async () => {
  for (const path of [
    'package.json',
    'app.json',
    'app.config.cjs',
    'assets',
    'plugins',
    'src/theme',
  ]) {
    await cp(path, join(folder, path), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}, 300_000);

afterAll(() => rm(folder, { recursive: true }));

test('Android has the scheme, id and storage size, no backups and no unused permission', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(all(manifest, /permission\.(\w+)"(?![^>]*tools:node="remove")/g)).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:scheme="courselist"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(await read('android/app/build.gradle')).toContain("applicationId 'org.hallroll.app'");
  expect(await read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
});

test('iOS has the scheme, id and camera text, and asks for nothing else', async () => {
  const plist = await read('ios/Hallroll/Info.plist');
  expect(all(plist, /NS(\w+)UsageDescription/g)).toEqual(['Camera']);
  expect(plist).toContain('Hallroll uses the camera to read');
  expect(plist).toContain('<string>courselist</string>');
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  expect(await read('ios/Hallroll.xcodeproj/project.pbxproj')).toMatch(
    /BUNDLE_IDENTIFIER = "?org\.hallroll\.app/,
  );
});
