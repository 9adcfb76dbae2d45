import 'i18next';
import type { Resources } from './localeIndex';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
