import { PANEL_TEXT } from './panel-text';

/** The same tree of keys, with each text replaced by its placeholders. */
function outlineText(namespaces) {
  return JSON.parse(JSON.stringify(namespaces), (_key, value) =>
    typeof value === 'string' ? new Set(value.match(/{{\w+/g)) : value,
  );
}

test('Spanish has exactly the keys and placeholders of English', () => {
  expect(outlineText(PANEL_TEXT.es)).toEqual(outlineText(PANEL_TEXT.en));
});

test('no text is empty', () => {
  expect(JSON.stringify(PANEL_TEXT)).not.toMatch(/:"\s*"/);
});
