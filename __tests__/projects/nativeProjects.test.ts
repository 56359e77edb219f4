import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { MARK } from '../../src/assets/brand/mark';

const ROOT = join(__dirname, '../..');
const ANDROID = 'android/app/src/main';

const read = (file) => readFileSync(join(ROOT, file), 'latin1');
const parse = (file) => new DOMParser().parseFromString(read(file), 'text/xml');

const xcodeProject = read('ios/Headland.xcodeproj/project.pbxproj');

function plistStrings(key) {
  const keys = [
    ...parse('ios/Headland/Info.plist').getElementsByTagName('key'),
  ];
  const value = keys.find((it) => it.textContent === key).nextSibling
    .nextSibling;
  return value.textContent.trim().split(/\s*\n\s*/);
}

function manifestValues(tag, attribute) {
  return [...parse(`${ANDROID}/AndroidManifest.xml`).getElementsByTagName(tag)]
    .filter((it) => it.getAttribute('tools:node') !== 'remove')
    .map((it) => it.getAttribute(`android:${attribute}`));
}

test('both projects have the app’s name and version', () => {
  expect(read('ios/Headland/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(read(`${ANDROID}/java/app/headland/guide/MainActivity.kt`)).toContain(
    `= "${name}"`,
  );
  expect(read('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(xcodeProject.split(`MARKETING_VERSION = ${version};`)).toHaveLength(3);
});

test.each(readdirSync(join(ROOT, 'src/assets/fonts')))(
  'both projects ship %s',
  (font) => {
    const copy = read(`${ANDROID}/assets/fonts/${font}`);
    expect(copy === read(`src/assets/fonts/${font}`)).toBe(true);
    expect(xcodeProject).toContain(`/* ${font} in Resources */,`);
    expect(plistStrings('UIAppFonts')).toEqual(
      expect.arrayContaining([font, 'MaterialDesignIcons.ttf']),
    );
  },
);

test('both projects are portrait only, and open headland:// links', () => {
  expect(plistStrings('UISupportedInterfaceOrientations')).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(manifestValues('activity', 'screenOrientation')).toEqual(['portrait']);
  expect(plistStrings('CFBundleURLSchemes')).toEqual(['headland']);
  expect(manifestValues('data', 'scheme')).toEqual(['headland']);
});

test.each(['ic_launcher_foreground', 'ic_reminder', 'splash_mark'])(
  '%s was made from today’s mark',
  (drawable) => {
    const paths = parse(
      `${ANDROID}/res/drawable/${drawable}.xml`,
    ).getElementsByTagName('path');
    expect([...paths].map((it) => it.getAttribute('android:pathData'))).toEqual(
      MARK.paths.map(({ d }) => d),
    );
  },
);

test('the manual explains every permission and every patch', () => {
  const manual = read('docs/phone-build.md');
  const subjects = [
    ...manifestValues('uses-permission', 'name').map((it) =>
      it.split('.').pop(),
    ),
    ...readdirSync(join(ROOT, 'patches')),
  ];
  expect(subjects.filter((it) => !manual.includes(it))).toEqual([]);
});
