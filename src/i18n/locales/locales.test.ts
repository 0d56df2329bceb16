import { english } from './english';
import { spanish } from './spanish';

function flattenTexts(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenTexts(child, `${path}/${key}`),
      );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].sort();
}

const englishTexts = new Map(flattenTexts(english));
const spanishTexts = new Map(flattenTexts(spanish));

test('Spanish has exactly the keys of English', () => {
  expect([...spanishTexts.keys()].sort()).toEqual(
    [...englishTexts.keys()].sort(),
  );
});

test('each Spanish text has the placeholders of its English text', () => {
  const mismatchedKeys = [...spanishTexts].filter(
    ([key, text]) =>
      listPlaceholders(text).join() !==
      listPlaceholders(englishTexts.get(key) ?? '').join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('no text is empty', () => {
  const emptyTexts = [...englishTexts, ...spanishTexts].filter(
    ([, text]) => text.trim() === '',
  );

  expect(emptyTexts).toEqual([]);
});
