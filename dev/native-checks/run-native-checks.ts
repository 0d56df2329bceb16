// The checks of the phone build that need neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking } from './check-autolinking';
import { checkCodegen } from './check-codegen';
import { checkReleaseBundle } from './check-release-bundle';
import { checkSyntax } from './check-syntax';
import { PLATFORMS } from './run-command';

function runCheck(name: string, check: () => void): void {
  try {
    check();
    console.log(`pass  ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${String(error)}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'dayrounds-native-'));

runCheck('Kotlin syntax', () => checkSyntax('kotlin', 'android/app/src'));
runCheck('Swift syntax', () => checkSyntax('swift', 'ios/Dayrounds'));
runCheck('autolinking', checkAutolinking);
for (const platform of PLATFORMS) {
  runCheck(`${platform} codegen`, () =>
    checkCodegen(platform, outputDirectory),
  );
  runCheck(`${platform} release bundle`, () =>
    checkReleaseBundle(platform, outputDirectory),
  );
}

rmSync(outputDirectory, { recursive: true });
