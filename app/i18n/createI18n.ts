import {createInstance, type i18n} from 'i18next';
import type {Language} from '../config/languages';
import {en, type Translations} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    // React renders every string as text.
    interpolation: {escapeValue: false},
  });
  return instance;
}
