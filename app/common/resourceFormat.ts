import type {TFunction} from 'i18next';
import {isOneOf} from './isOneOf';
import {SERVICE_CODES, type Address, type Resource} from './resource';
import {joinParts} from './textFormat';

export function formatAddress({line1, city, state, zip}: Address): string {
  return joinParts([line1, city, joinParts([state, zip], ' ')], ', ');
}

/** Formats a US number that is stored as E.164, such as `+19375550123`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function formatService(t: TFunction, service: string): string {
  return isOneOf(SERVICE_CODES, service)
    ? t(`vocabulary.services.${service}`)
    : service;
}

/** `es-MX` gives `es`. */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.split('-')[0].toLowerCase();
}

/** Hermes has no `Intl.DisplayNames`, so the names are in the translations. */
export function formatLanguage(t: TFunction, languageTag: string): string {
  const names: Partial<Record<string, string>> = t('vocabulary.languages', {
    returnObjects: true,
  });
  return names[getPrimaryLanguage(languageTag)] ?? languageTag;
}

/** Who can come: the audience, then the eligibility notes. Empty when the listing has neither. */
export function formatEligibility(
  t: TFunction,
  {audience, eligibility}: Pick<Resource, 'audience' | 'eligibility'>,
): string {
  return joinParts(
    [audience && t(`vocabulary.audiences.${audience}`), eligibility],
    '. ',
  );
}

/** The host of `url`. Paths in real listings are too long to read. */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?([^/?#]+).*$/i, '$1');
}
