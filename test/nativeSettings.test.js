import { readFileSync } from 'node:fs';
import { version } from '../package.json';
import { USER_AGENT } from '../src/api/http';
import { PALETTES } from '../src/components/theme';

// No native build runs here, so the settings that the app depends on are asserted as text.

const read = path => readFileSync(path, 'utf8').replace(/<!--.*?-->/gs, '');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/GridTrace/Info.plist').replace(/>\s+</g, '><');

test.each([
  ['does not mirror the charts’ labels', 'android:supportsRtl="false"'],
  ['keeps snapshots out of cloud backups', 'android:allowBackup="false"'],
  ['makes room for the keyboard', 'android:windowSoftInputMode="adjustResize"'],
  ['survives rotation and a change of theme', /android:configChanges="[^"]*orientation[^"]*uiMode/],
])('the Android manifest %s', (_, setting) => {
  expect(manifest).toMatch(setting);
});

test('Android asks only for the network', () => {
  const granted = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)" \/>/g)];
  expect(granted.map(match => match[1])).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE']);
  expect(manifest).toContain('ACCESS_WIFI_STATE" tools:node="remove"');
});

test.each([
  ['bundles the icon font', '<key>UIAppFonts</key><array><string>MaterialDesignIcons.ttf</string>'],
  ['allows only HTTPS', '<key>NSAllowsArbitraryLoads</key><false/>'],
  ['is English, so is never mirrored', '<key>CFBundleDevelopmentRegion</key><string>en</string>'],
  ['names the launch screen', '<key>UILaunchStoryboardName</key><string>LaunchScreen</string>'],
])('Info.plist %s', (_, setting) => {
  expect(plist).toContain(setting);
});

test('iOS follows the system’s theme, and asks for no permission or background work', () => {
  expect(plist).not.toMatch(/UIUserInterfaceStyle|UsageDescription|UIBackgroundModes/);
});

test('both launch screens are the paper colour, light and dark', () => {
  const papers = [PALETTES.light.paper, PALETTES.dark.paper];
  const android = ['values', 'values-night'].map(
    folder => read(`android/app/src/main/res/${folder}/colors.xml`).match(/name="paper">(#\w+)/)[1],
  );
  const { colors } = JSON.parse(read('ios/GridTrace/Images.xcassets/Paper.colorset/Contents.json'));
  const ios = colors.map(({ color: { components: c } }) =>
    `#${c.red}${c.green}${c.blue}`.replaceAll('0x', ''),
  );
  expect({ android, ios }).toEqual({ android: papers, ios: papers });
  expect(read('ios/GridTrace/LaunchScreen.storyboard')).toContain(
    '<color key="backgroundColor" name="Paper"/>',
  );
});

test('the version and the build number agree everywhere', () => {
  const found = (path, pattern) => [...read(path).matchAll(pattern)].map(match => match[1]);
  const [gradle, xcode] = ['android/app/build.gradle', 'ios/GridTrace.xcodeproj/project.pbxproj'];
  const releases = found('CHANGELOG.md', /^## (\S+)/gm);
  expect([releases[0], JSON.parse(read('package-lock.json')).version]).toEqual([version, version]);
  expect([
    ...found(gradle, /versionName "(.+)"/g),
    ...found(xcode, /MARKETING_VERSION = (.+);/g),
    USER_AGENT.split('/')[1],
  ]).toEqual(new Array(4).fill(version.replace(/\.0$/, '')));
  expect([
    ...found(gradle, /versionCode (\d+)/g),
    ...found(xcode, /CURRENT_PROJECT_VERSION = (\d+);/g),
  ]).toEqual(new Array(3).fill(String(releases.length)));
});
