import type { Namespace } from 'i18next';
import * as bn from './locales/bn';
import * as en from './locales/en';
import * as es from './locales/es';
import * as hi from './locales/hi';

export const RESOURCES = { en, hi, bn, es };

export const NAMESPACES = Object.keys(en) as Extract<Namespace, string>[];

// A key that the English resources lack fails the type check.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
