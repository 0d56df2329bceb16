import type { i18n } from 'i18next';
import englishBulkInvite from './en/bulkInvite.json';
import englishWeb from './en/web.json';
import englishWebPayroll from './en/webPayroll.json';
import spanishBulkInvite from './es/bulkInvite.json';
import spanishWeb from './es/web.json';
import spanishWebPayroll from './es/webPayroll.json';

declare global {
  interface TextNamespaces {
    bulkInvite: typeof englishBulkInvite;
    web: typeof englishWeb;
    /** The pages of the sidebar's Payroll group. */
    webPayroll: typeof englishWebPayroll;
  }
}

export const PANEL_TEXT = {
  en: {
    bulkInvite: englishBulkInvite,
    web: englishWeb,
    webPayroll: englishWebPayroll,
  },
  es: {
    bulkInvite: spanishBulkInvite,
    web: spanishWeb,
    webPayroll: spanishWebPayroll,
  },
};

/** Adds the namespaces that the phone app does not carry. */
export function addPanelText(instance: i18n): void {
  for (const [language, namespaces] of Object.entries(PANEL_TEXT)) {
    for (const [namespace, text] of Object.entries(namespaces)) {
      instance.addResourceBundle(language, namespace, text);
    }
  }
}
