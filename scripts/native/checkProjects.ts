import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './runExpo';

import { LANGUAGES } from '@tallyroll/common/languages';

const XCODE_PROJECT = 'ios/Tallyroll.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Tallyroll/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const GENERATED_DIRECTORIES = ['ios', 'android', 'dist', '.expo'].map((name) => join(APP_DIRECTORY, name));

const REQUIRED_CONTENTS: [path: string, pattern: RegExp][] = [
  [XCODE_PROJECT, /LogPaymentIntent\.swift in Sources/],
  [XCODE_PROJECT, /Localizable\.strings in Resources/],
  [XCODE_PROJECT, /ExpoWidgetsTarget\.appex in /],
  ['ios/Tallyroll/LogPaymentIntent.swift', /struct LogPaymentIntent: AppIntent/],
  ['ios/ExpoWidgetsTarget/index.swift', /WidgetBundle/],
  ['ios/Podfile', /use_expo_modules!/],
  [INFO_PLIST, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/],
  [ANDROID_MANIFEST, /android\.appwidget\.provider/],
  [ANDROID_MANIFEST, /android:allowBackup="true"/],
  [ANDROID_MANIFEST, /RECORD_AUDIO" tools:node="remove"/],
  ['android/app/src/main/res/values/strings.xml', /"widget_monthtotal_description"(?! translatable="false")/],
  ['android/gradle.properties', /^AsyncStorage_db_size_in_MB=\d+$/m],
  ...LANGUAGES.flatMap((language): [string, RegExp][] => [
    [
      `ios/Tallyroll/Supporting/${language}.lproj/InfoPlist.strings`,
      /^NSCameraUsageDescription = "[^"]+";$/m,
    ],
    [`ios/Tallyroll/Supporting/${language}.lproj/Localizable.strings`, /^logPayment\.title = "[^"]+";$/m],
    [`android/app/src/main/res/values-b+${language}/strings.xml`, /"widget_monthtotal_description"/],
  ]),
];

const FORBIDDEN_CONTENTS: [path: string, pattern: RegExp][] = [
  ['ios/Tallyroll/Tallyroll.entitlements', /aps-environment/],
  [INFO_PLIST, /NSMicrophoneUsageDescription/],
  [INFO_PLIST, /NSAllowsArbitraryLoads<\/key>\s*<true\/>/],
  [ANDROID_MANIFEST, /usesCleartextTraffic="true"/],
];

const REQUIRED_PODS = ['TallyrollStoreKit', 'TallyrollPaymentQueue', 'ExpoWidgets'];

/** Prebuild writes into the app's directory and edits its package.json, so it runs on a copy. */
function copyApp(targetDirectory: string): string {
  const appDirectory = join(targetDirectory, 'app');
  cpSync(APP_DIRECTORY, appDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_DIRECTORIES.includes(path),
  });
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(targetDirectory, 'node_modules'), 'junction');
  return appDirectory;
}

/** Modules join the iOS project during `pod install`, which runs this same command to find them. */
function listPodNames(appDirectory: string): string[] {
  const output = runExpo(['resolve', '--platform', 'apple', '--json'], {
    appDirectory,
    program: 'autolinking',
  });
  const modules: { pods: { podName: string }[] }[] = JSON.parse(output).modules;
  return modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));
}

/** Generates the Xcode and Gradle projects in `targetDirectory` and checks their contents. */
export function checkProjects(targetDirectory: string): void {
  const appDirectory = copyApp(targetDirectory);
  runExpo(['prebuild', '--no-install'], { appDirectory });

  const hasContent = (path: string, pattern: RegExp) =>
    pattern.test(readFileSync(join(appDirectory, path), 'utf8'));
  for (const [path, pattern] of REQUIRED_CONTENTS)
    assert(hasContent(path, pattern), `${path} does not match ${pattern}`);
  for (const [path, pattern] of FORBIDDEN_CONTENTS)
    assert(!hasContent(path, pattern), `${path} matches ${pattern}`);

  const podNames = listPodNames(appDirectory);
  for (const podName of REQUIRED_PODS)
    assert(podNames.includes(podName), `Autolinking does not find the pod ${podName}`);
}
