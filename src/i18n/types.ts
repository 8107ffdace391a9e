import type { en } from './locales/en';

export type Language = 'en' | 'ko';

/** The key structure of an English namespace, with any string as each value. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
