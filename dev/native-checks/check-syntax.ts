import { readdirSync } from 'node:fs';
import { runCommand } from './run-command';

const FILE_EXTENSIONS = { kotlin: '.kt', swift: '.swift' };

/** The parser recovers from some errors, such as an unclosed bracket, by inserting an empty node. */
const MISSING_TOKEN_RULE = {
  kind: 'source_file',
  has: { regex: '^$', stopBy: 'end' },
};

/** Finds syntax errors only. Types and imports need the platform's compiler. */
export function checkSyntax(
  language: keyof typeof FILE_EXTENSIONS,
  directory: string,
): void {
  // ast-grep exits with 0 when it has nothing to scan.
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  if (!paths.some(path => path.endsWith(FILE_EXTENSIONS[language]))) {
    throw new Error(`${directory} has no ${language} file`);
  }
  const rule = {
    id: 'syntax-error',
    language,
    severity: 'error',
    message: `Invalid ${language} syntax`,
    rule: { any: [{ kind: 'ERROR' }, MISSING_TOKEN_RULE] },
  };
  runCommand('npx', [
    'ast-grep',
    'scan',
    '--inline-rules',
    JSON.stringify(rule),
    directory,
  ]);
}
