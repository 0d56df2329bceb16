import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

const info = plist.parse(readFileSync('ios/Dayrounds/Info.plist', 'utf8'));
const privacyManifest = plist.parse(
  readFileSync('ios/Dayrounds/PrivacyInfo.xcprivacy', 'utf8'),
);
const { objects } = xcode
  .project('ios/Dayrounds.xcodeproj/project.pbxproj')
  .parseSync().hash.project;

const usageDescriptions = {
  NSLocationWhenInUseUsageDescription: info.NSLocationWhenInUseUsageDescription,
  NSLocationAlwaysAndWhenInUseUsageDescription:
    info.NSLocationAlwaysAndWhenInUseUsageDescription,
  ...info.NSLocationTemporaryUsageDescriptionDictionary,
};

function readLocalizedStrings(language: string): Record<string, string> {
  const text = readFileSync(
    `ios/Dayrounds/${language}.lproj/InfoPlist.strings`,
    'utf8',
  );
  return Object.fromEntries(
    Array.from(text.matchAll(/^"(\w+)" = "(.+)";$/gm), ([, key, value]) => [
      key,
      value,
    ]),
  );
}

/** The paths, relative to ios/, of the files in the target's phase of this type. */
function listPhasePaths(phaseType: string): string[] {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .flatMap(
      id =>
        objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? [id],
    )
    .map(id => objects.PBXFileReference[id].path.replaceAll('"', ''));
}

test('location is the only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('the English usage descriptions equal those of Info.plist', () => {
  expect(readLocalizedStrings('en')).toEqual(usageDescriptions);
});

test('every usage description has a Spanish translation', () => {
  expect(Object.keys(readLocalizedStrings('es'))).toEqual(
    Object.keys(usageDescriptions),
  );
});

test('the privacy manifest declares precise location, linked to the person', () => {
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
});

test('the privacy manifest declares no advertising tracking', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('every source and resource of the target exists', () => {
  const paths = [
    ...listPhasePaths('PBXSourcesBuildPhase'),
    ...listPhasePaths('PBXResourcesBuildPhase'),
  ];

  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test('the fonts and the privacy manifest are bundled', () => {
  const resourceNames = listPhasePaths('PBXResourcesBuildPhase').map(path =>
    basename(path),
  );

  expect(resourceNames).toEqual(
    expect.arrayContaining([...info.UIAppFonts, 'PrivacyInfo.xcprivacy']),
  );
});

test('the class that codegen registers is compiled', () => {
  const { codegenConfig } = JSON.parse(readFileSync('package.json', 'utf8'));
  const className = codegenConfig.ios.modulesProvider.SignificantChangeIOS;

  expect(listPhasePaths('PBXSourcesBuildPhase')).toContain(
    `Dayrounds/${className}.mm`,
  );
});
