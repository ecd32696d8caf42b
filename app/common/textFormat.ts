import type {TFunction} from 'i18next';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are not empty. */
export function joinParts(
  parts: readonly (string | false | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: readonly string[]): string {
  return joinParts(
    [items.slice(0, -1).join(', '), items.at(-1)],
    ` ${t('common.and')} `,
  );
}
