// The native projects cannot be compiled without their SDKs. These tests only detect the loss of a
// change to React Native's template, for example in an upgrade.
const {readFileSync} = require('node:fs');
const {join} = require('node:path');
const {describe, expect, test} = require('@jest/globals');

function readSource(path) {
  return readFileSync(join(__dirname, '..', path), 'utf8');
}

test('the Podfile raises the deployment target of resource bundles', () => {
  expect(readSource('ios/Podfile')).toMatch(
    /resource_bundle_targets.*\n.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});

describe('the iOS scene delegate', () => {
  const source = readSource('ios/Ledgerline/AppDelegate.swift');

  test('adds the snapshot cover in the background', () => {
    expect(source).toMatch(
      /func sceneDidEnterBackground.*(\n {4}.*)*addSubview\(snapshotCover\)/,
    );
  });

  test('removes the snapshot cover on activation', () => {
    expect(source).toMatch(
      /func sceneDidBecomeActive.*\s+snapshotCover\.removeFromSuperview/,
    );
  });

  test('assigns a Gregorian calendar to date pickers', () => {
    expect(source).toContain(
      'UIDatePicker.appearance().calendar = createGregorianCalendar()',
    );
  });
});

describe('the Android activity', () => {
  const source = readSource(
    'android/app/src/main/java/com/ledgerline/app/MainActivity.kt',
  );

  test('calls hideContentFromAppSwitcher on creation', () => {
    expect(source).toMatch(
      /fun onCreate.*(\n {4}.*)*hideContentFromAppSwitcher\(\)/,
    );
  });

  test('disables the snapshot from Android 13, and sets FLAG_SECURE before it', () => {
    expect(source).toMatch(
      /TIRAMISU\) {\s+setRecentsScreenshotEnabled\(false\)\s+} else {[^}]+FLAG_SECURE/,
    );
  });
});

describe('the Android PDF view', () => {
  test('replaces the autolinked package', () => {
    expect(
      readSource(
        'android/app/src/main/java/com/ledgerline/app/MainApplication.kt',
      ),
    ).toContain('if (it is RNPDFPackage) SynchronizedPdfPackage()');
  });

  test("compiles against react-native-pdf's version of AndroidPdfViewer", () => {
    const [dependency] = /AndroidPdfViewer:[\d.]+/.exec(
      readSource('node_modules/react-native-pdf/android/build.gradle'),
    );

    expect(readSource('android/app/build.gradle')).toContain(`${dependency}"`);
  });
});
