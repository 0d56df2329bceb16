import { runCommand } from './run-command';

/** Finds syntax errors only. Types and imports need the platform's compiler. */
export function checkSyntax(
  language: 'kotlin' | 'swift',
  directory: string,
): void {
  const rule = {
    id: 'syntax-error',
    language,
    severity: 'error',
    message: `Invalid ${language} syntax`,
    rule: { kind: 'ERROR' },
  };
  runCommand('npx', [
    'ast-grep',
    'scan',
    '--inline-rules',
    JSON.stringify(rule),
    directory,
  ]);
}
