import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { generateProject } from './generateProject.mjs';

const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const PNG_HEADER_OFFSETS = { width: 16, height: 20, colorType: 25 };
const PNG_COLOR_TYPE_RGB = 2;
const API_PATTERNS_BY_PRIVACY_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: /volume(Available|Total)Capacity|systemFreeSize/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /creationDate|[mM]odificationDate/,
  NSPrivacyAccessedAPICategorySystemBootTime: /systemUptime|mach_absolute_time/,
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults|@AppStorage/,
};

const { project, phone, watch } = generateProject();
const watchFiles = readdirSync('watch/App', { recursive: true });

function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function findBuildPhase(target, type) {
  return target.buildPhases.find(({ props }) => props.isa === type).props;
}

function listFilePaths(buildPhase) {
  return buildPhase.files.map(({ props }) => props.fileRef.props.path);
}

/** Asserts that English equals `baseText` and that each other language has a text of its own. */
function assertTranslated(baseText, getText) {
  assert.equal(getText('en'), baseText);
  assert.equal(new Set(LANGUAGES.map(getText).filter(Boolean)).size, LANGUAGES.length);
}

for (const [target, assetCatalog] of [
  [phone, 'ios/Ropebeat/Images.xcassets'],
  [watch, 'watch/App/Assets.xcassets'],
]) {
  describe(`target ${target.name}`, () => {
    test('has HealthKit as its only entitlement', () => {
      assert.deepEqual(target.entitlements, { 'com.apple.developer.healthkit': true });
    });

    test('declares the five languages', () => {
      assert.deepEqual(target.infoPlist.CFBundleLocalizations, LANGUAGES);
    });

    test('has a privacy manifest without tracking or collected data', () => {
      assert.equal(target.privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(target.privacyManifest.NSPrivacyCollectedDataTypes, []);
    });

    test('has a 1024 px icon without an alpha channel', () => {
      const iconSet = path.join(assetCatalog, `${target.buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset`);
      const [{ filename }] = JSON.parse(readText(iconSet, 'Contents.json')).images;
      const icon = readFileSync(path.join(iconSet, filename));

      assert.equal(icon.readUInt32BE(PNG_HEADER_OFFSETS.width), 1024);
      assert.equal(icon.readUInt32BE(PNG_HEADER_OFFSETS.height), 1024);
      assert.equal(icon.readUInt8(PNG_HEADER_OFFSETS.colorType), PNG_COLOR_TYPE_RGB);
    });
  });
}

test('the project has the five languages as known regions', () => {
  assert.deepEqual(project.knownRegions.toSorted(), ['Base', ...LANGUAGES]);
});

describe('the phone app', () => {
  test('is for iPhone only', () => {
    assert.equal(Number(phone.buildSettings.TARGETED_DEVICE_FAMILY), 1);
  });

  test('supports only portrait', () => {
    assert.deepEqual(phone.infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('is always dark', () => {
    assert.equal(phone.infoPlist.UIUserInterfaceStyle, 'Dark');
  });

  test('uses the scene life cycle', () => {
    assert.ok(phone.infoPlist.UIApplicationSceneManifest);
  });

  test('writes a source map in a release build', () => {
    assert.equal(phone.buildSettings.SOURCEMAP_FILE, '$(SRCROOT)/main.jsbundle.map');
  });

  test('has the product id that the watch derives from the bundle id', () => {
    assert.equal(phone.infoPlist.RopebeatUnlockProductId, `${phone.buildSettings.PRODUCT_BUNDLE_IDENTIFIER}.unlock`);
  });

  test('declares no motion usage, background mode or WatchKit key', () => {
    const watchOnlyKeys = Object.keys(phone.infoPlist).filter((key) => /^(NSMotion|UIBackgroundModes|WK)/.test(key));

    assert.deepEqual(watchOnlyKeys, []);
  });

  test('bundles its privacy manifest and its usage strings', () => {
    const resourcePaths = listFilePaths(findBuildPhase(phone, 'PBXResourcesBuildPhase'));
    const stringsPaths = LANGUAGES.map((language) => `${language}.lproj/InfoPlist.strings`);

    for (const expectedPath of ['Ropebeat/PrivacyInfo.xcprivacy', ...stringsPaths]) {
      assert.ok(resourcePaths.includes(expectedPath), `${expectedPath} is not in ${resourcePaths}`);
    }
  });

  for (const key of HEALTH_USAGE_KEYS) {
    test(`has ${key} in five languages`, () => {
      assertTranslated(phone.infoPlist[key], (language) => {
        const strings = readText(`ios/Ropebeat/Supporting/${language}.lproj/InfoPlist.strings`);
        return strings.match(new RegExp(`^${key} = "([^"]+)";$`, 'm'))?.[1];
      });
    });
  }
});

describe('the watch app', () => {
  test('is a build dependency of the phone app', () => {
    const dependencyNames = phone.dependencies.map(({ props }) => props.target.props.name);

    assert.deepEqual(dependencyNames, [watch.name]);
  });

  test("is embedded in the phone app's Watch directory", () => {
    const embedPhase = findBuildPhase(phone, 'PBXCopyFilesBuildPhase');

    assert.equal(embedPhase.dstPath, '$(CONTENTS_FOLDER_PATH)/Watch');
    assert.deepEqual(listFilePaths(embedPhase), [`${watch.name}.app`]);
  });

  test('targets watchOS 10', () => {
    assert.equal(watch.buildSettings.SDKROOT, 'watchos');
    assert.equal(Number(watch.buildSettings.WATCHOS_DEPLOYMENT_TARGET), 10);
  });

  test('is the companion of the phone app', () => {
    const phoneBundleId = phone.buildSettings.PRODUCT_BUNDLE_IDENTIFIER;

    assert.equal(watch.buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, phoneBundleId);
    assert.equal(watch.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, `${phoneBundleId}.watchkitapp`);
  });

  test("has the phone app's version and build number", () => {
    assert.equal(watch.buildSettings.MARKETING_VERSION, phone.infoPlist.CFBundleShortVersionString);
    assert.equal(String(watch.buildSettings.CURRENT_PROJECT_VERSION), phone.infoPlist.CFBundleVersion);
  });

  test('runs without the phone app', () => {
    assert.equal(watch.infoPlist.WKApplication, true);
    assert.equal(watch.infoPlist.WKRunsIndependentlyOfCompanionApp, true);
  });

  test('declares the workout and the extended runtime background modes', () => {
    assert.deepEqual(watch.infoPlist.WKBackgroundModes, ['workout-processing', 'physical-therapy']);
  });

  test('declares background audio', () => {
    assert.deepEqual(watch.infoPlist.UIBackgroundModes, ['audio']);
  });

  for (const key of [...HEALTH_USAGE_KEYS, 'NSMotionUsageDescription']) {
    test(`has ${key} in five languages`, () => {
      const { localizations } = JSON.parse(readText('watch/App/InfoPlist.xcstrings')).strings[key];

      assertTranslated(watch.infoPlist[key], (language) => localizations[language]?.stringUnit.value);
    });
  }

  test('is built from watch/App, without its two configuration files', () => {
    const [group, ...otherGroups] = watch.fileSystemSynchronizedGroups;
    const parentGroup = project.mainGroup.props.children.find(({ props }) => props.children?.includes(group));
    const excludedFiles = group.props.exceptions.flatMap(({ props }) => props.membershipExceptions);

    assert.equal(path.join('ios', parentGroup.props.path, group.props.path), 'watch/App');
    assert.equal(otherGroups.length, 0);
    assert.deepEqual(excludedFiles, ['Info.plist', 'expo-target.config.js']);
  });

  test('holds no package manifest, replay tool, test or build output', () => {
    const packageFiles = watchFiles.filter((file) =>
      /^(Package\.swift|Replay|Tests|\.build)$/.test(path.basename(file)),
    );

    assert.deepEqual(packageFiles, []);
  });

  test('declares a reason for each required-reason API in its Swift', () => {
    const sources = watchFiles.filter((file) => file.endsWith('.swift')).map((file) => readText('watch/App', file));
    const declaredCategories = watch.privacyManifest.NSPrivacyAccessedAPITypes.map(
      (entry) => entry.NSPrivacyAccessedAPIType,
    );
    const undeclaredCategories = Object.entries(API_PATTERNS_BY_PRIVACY_CATEGORY).filter(
      ([category, pattern]) => sources.some((source) => pattern.test(source)) && !declaredCategories.includes(category),
    );

    assert.deepEqual(undeclaredCategories, []);
  });
});

describe('autolinking', () => {
  const linkedPackages = JSON.parse(execSync('npx expo-modules-autolinking resolve --platform apple --json')).modules;

  for (const [packageName, moduleClass, subscriberClasses] of [
    ['billing', 'BillingModule', ['BillingAppDelegateSubscriber']],
    ['health-store', 'HealthStoreModule', []],
    ['watch-connectivity', 'WatchConnectivityModule', ['WatchConnectivityAppDelegateSubscriber']],
  ]) {
    test(`finds the module and the subscribers of ${packageName}`, () => {
      const linkedPackage = linkedPackages.find((candidate) => candidate.packageName === packageName);

      assert.deepEqual(
        linkedPackage.modules.map((entry) => entry.class),
        [moduleClass],
      );
      assert.deepEqual(linkedPackage.appDelegateSubscribers, subscriberClasses);
    });

    test(`refers to public classes of ${packageName}`, () => {
      for (const className of [moduleClass, ...subscriberClasses]) {
        assert.match(
          readText(`modules/${packageName}/ios/${className}.swift`),
          new RegExp(`public final class ${className}:`),
        );
      }
    });
  }
});
