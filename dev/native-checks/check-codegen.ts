import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { assertNoProblems, runCommand, type Platform } from './run-command';

interface ModuleFiles {
  specName: string;
  /** Its first group is a method's name, in the generated spec. */
  methodPattern: RegExp;
  implementationPath: string;
  formatDeclaration: (methodName: string) => string;
}

const MODULE_FILES: Record<Platform, ModuleFiles> = {
  android: {
    specName: 'NativeTrackingResumeSpec.java',
    methodPattern: /public abstract void (\w+)\(/g,
    implementationPath:
      'android/app/src/main/java/com/dayrounds/tracking/TrackingResumeModule.kt',
    formatDeclaration: methodName => `override fun ${methodName}(`,
  },
  ios: {
    specName: 'DayroundsSpec.h',
    methodPattern: /- \(void\)(\w+):[^;]*RCTPromiseResolveBlock/g,
    implementationPath: 'ios/Dayrounds/RCTSignificantChange.mm',
    formatDeclaration: methodName => `- (void)${methodName}:`,
  },
};

/** Generates every native module spec, and checks that our module declares each of its methods. */
export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): void {
  const { specName, methodPattern, implementationPath, formatDeclaration } =
    MODULE_FILES[platform];
  const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);

  const spec = readGeneratedFile(codegenDirectory, specName);
  const declarations = Array.from(
    spec.matchAll(methodPattern),
    ([, methodName = '']) => formatDeclaration(methodName),
  );
  if (declarations.length === 0) {
    throw new Error(`${specName} declares no method`);
  }
  const implementation = readFileSync(implementationPath, 'utf8');
  assertNoProblems(
    `${implementationPath} lacks methods of ${specName}`,
    declarations.filter(declaration => !implementation.includes(declaration)),
  );
}

function readGeneratedFile(directory: string, fileName: string): string {
  const path = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => basename(candidate) === fileName);
  if (path === undefined) {
    throw new Error(`Codegen did not generate ${fileName}`);
  }
  return readFileSync(join(directory, path), 'utf8');
}
