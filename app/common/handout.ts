import type {TFunction} from 'i18next';
import {COMMUNITY_HELPLINE_NUMBER} from '../config/helplines';
import {formatDate} from './dateFormat';
import {buildResourceUrl} from './links';
import {isListingStale} from './listingAge';
import type {Resource} from './resource';
import {formatAddress, formatEligibility, formatPhone} from './resourceFormat';
import {
  formatHoursLines,
  formatHoursNotes,
  getUpcomingHours,
} from './schedule/hoursFormat';
import {getLocalTime} from './schedule/localTime';
import {joinParts} from './textFormat';

export type HandoutEntry = {
  name: string;
  typeLabel: string;
  warning?: string;
  fields: {label: string; lines: string[]}[];
  /** The resource's page on the website. */
  url: string;
};

/** Translated text only. It has no search center and no distance, so it reveals nothing about its reader. */
export type Handout = {
  language: string;
  title: string;
  subtitle: string;
  entries: HandoutEntry[];
  qrCodeCaption: string;
  footer: string;
};

type HandoutContext = {t: TFunction; timeMs: number; websiteUrl: string};

export function buildHandoutEntry(
  resource: Resource,
  {t, timeMs, websiteUrl}: HandoutContext,
): HandoutEntry {
  const today = getLocalTime(timeMs, resource.timeZone).date;
  const hoursLines = [
    ...formatHoursLines(t, getUpcomingHours(resource.hours, today)),
    ...formatHoursNotes(t, resource, today),
  ];
  const fields = [
    {label: t('resource.address'), lines: [formatDestination(t, resource)]},
    {label: t('resource.phone'), lines: [formatPhone(resource.phone ?? '')]},
    {label: t('resource.hours'), lines: hoursLines},
    {label: t('resource.eligibility'), lines: [formatEligibility(t, resource)]},
  ];
  return {
    name: resource.name,
    typeLabel: t(`vocabulary.types.${resource.type}`),
    warning: getWarning(t, resource, timeMs),
    fields: fields.filter(({lines}) => lines.some(Boolean)),
    url: buildResourceUrl(websiteUrl, resource.id),
  };
}

export function buildHandout(
  resources: readonly Resource[],
  context: HandoutContext,
): Handout {
  const {t, timeMs} = context;
  return {
    language: t('common.languageTag'),
    title: t('handout.sheet.title'),
    subtitle: t('handout.sheet.subtitle', {
      date: formatDate(t, new Date(timeMs).toISOString(), 'monthDayYear'),
    }),
    entries: resources.map(resource => buildHandoutEntry(resource, context)),
    qrCodeCaption: t('handout.sheet.qrCodeCaption'),
    footer: joinParts(
      [
        t('handout.sheet.footer', {number: COMMUNITY_HELPLINE_NUMBER}),
        formatCredit(t, resources),
      ],
      '\n',
    ),
  };
}

export function formatHandoutEntry({
  name,
  typeLabel,
  warning,
  fields,
  url,
}: HandoutEntry): string {
  const fieldTexts = fields.map(
    ({label, lines}) =>
      `${label}:${lines.length > 1 ? '\n' : ' '}${lines.join('\n')}`,
  );
  return joinParts(
    [`${name} (${typeLabel})`, warning, ...fieldTexts, url],
    '\n',
  );
}

export function formatHandout({
  title,
  subtitle,
  entries,
  footer,
}: Handout): string {
  const entryTexts = entries.map(
    (entry, index) => `${index + 1}. ${formatHandoutEntry(entry)}`,
  );
  return [`${title}\n${subtitle}`, ...entryTexts, footer].join('\n\n');
}

function getWarning(
  t: TFunction,
  resource: Resource,
  timeMs: number,
): string | undefined {
  if (resource.status === 'closed') {
    return t('schedule.reportedClosed');
  }
  if (!isListingStale(resource, timeMs)) {
    return undefined;
  }
  return resource.phone
    ? t('handout.sheet.staleWarning')
    : t('handout.sheet.staleWarningWithoutPhone', {
        number: COMMUNITY_HELPLINE_NUMBER,
      });
}

function formatDestination(
  t: TFunction,
  {address, lat, lng}: Resource,
): string {
  const area = formatAddress(address);
  return address.line1
    ? area
    : t('handout.sheet.noStreet', {
        area,
        position: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
      });
}

/** Licenses such as the ODbL require credit on each copy. */
function formatCredit(
  t: TFunction,
  resources: readonly Resource[],
): string | undefined {
  const names = new Set(resources.flatMap(({source}) => source?.name ?? []));
  return names.size > 0
    ? t('resource.source', {name: [...names].join('; ')})
    : undefined;
}
