import type { Namespace } from 'i18next';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { es } from './locales/es';
import { hi } from './locales/hi';

export const RESOURCES = { en, hi, bn, es };

export const NAMESPACES = Object.keys(en) as Extract<Namespace, string>[];

// A key that the English resources lack fails the type check.
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
