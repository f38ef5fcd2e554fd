// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ptBR from './pt-BR';

export const LOCALES = ['pt-BR', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const NAMESPACES = Object.keys(en);

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: { en, 'pt-BR': ptBR },
  lng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  // Native text is not markup. Code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
});
