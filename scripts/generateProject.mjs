import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

function readPlist(filePath) {
  // The parser's objects have no prototype, which strict deep equality rejects.
  return structuredClone(plist.default.parse(readFileSync(filePath, 'utf8')));
}

/** Reads the files that the Release configuration of a target refers to. */
function readTarget(project, targetName) {
  const target = project.targets.find(({ props }) => props.name === targetName).props;
  const { buildConfigurations } = target.buildConfigurationList.props;
  const { buildSettings } = buildConfigurations.find(({ props }) => props.name === 'Release').props;
  const infoPlistPath = path.join('ios', buildSettings.INFOPLIST_FILE);
  return {
    ...target,
    buildSettings,
    infoPlist: readPlist(infoPlistPath),
    entitlements: readPlist(path.join('ios', buildSettings.CODE_SIGN_ENTITLEMENTS)),
    privacyManifest: readPlist(path.join(path.dirname(infoPlistPath), 'PrivacyInfo.xcprivacy')),
  };
}

/** Replaces ios/ with a newly generated Xcode project, and parses it. */
export function generateProject() {
  execSync('npx expo prebuild --platform ios --no-install', { stdio: ['ignore', 'ignore', 'inherit'] });
  const project = XcodeProject.open('ios/Ropebeat.xcodeproj/project.pbxproj').rootObject.props;
  return { project, phone: readTarget(project, 'Ropebeat'), watch: readTarget(project, 'RopebeatWatch') };
}
