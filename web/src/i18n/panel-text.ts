import type { i18n } from 'i18next';
import englishWeb from './en/web.json';
import englishWebRecords from './en/webRecords.json';
import spanishWeb from './es/web.json';
import spanishWebRecords from './es/webRecords.json';

declare global {
  interface TextNamespaces {
    web: typeof englishWeb;
    webRecords: typeof englishWebRecords;
  }
}

export const PANEL_TEXT = {
  en: { web: englishWeb, webRecords: englishWebRecords },
  es: { web: spanishWeb, webRecords: spanishWebRecords },
};

/** Adds the namespaces that the phone app does not carry. */
export function addPanelText(instance: i18n): void {
  for (const [language, namespaces] of Object.entries(PANEL_TEXT)) {
    for (const [namespace, text] of Object.entries(namespaces)) {
      instance.addResourceBundle(language, namespace, text);
    }
  }
}
