import type { english } from './locales/english';

type EnglishText = typeof english;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the web panel merges its namespaces into this
  interface TextNamespaces extends EnglishText {}
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: TextNamespaces;
  }
}
