import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkSyntax } from './check-syntax';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'check-syntax-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

test.each([
  ['kotlin', 'Main.kt', 'class Main {\n  fun run() {\n    val x = 1\n}\n'],
  ['swift', 'Main.swift', 'func run() {\n  let x = max(1\n}\n'],
] as const)('refuses an unclosed bracket in %s', (language, name, source) => {
  writeFileSync(join(directory, name), source);

  expect(() => checkSyntax(language, directory)).toThrow(
    `Invalid ${language} syntax`,
  );
});

test('refuses a directory without a file to check', () => {
  expect(() => checkSyntax('swift', directory)).toThrow('has no swift file');
});
