import type {TFunction} from 'i18next';

const appearances = {
  sent: {tone: 'success', icon: 'checkmark-circle'},
  queued: {tone: 'warning', icon: 'cloud-offline-outline'},
  empty: {tone: 'warning', icon: 'create-outline'},
  invalid: {tone: 'danger', icon: 'alert-circle-outline'},
  rateLimited: {tone: 'warning', icon: 'hourglass-outline'},
  limitExpired: {tone: 'success', icon: 'checkmark-circle-outline'},
  storage: {tone: 'danger', icon: 'alert-circle-outline'},
  refreshFailed: {tone: 'warning', icon: 'cloud-offline-outline'},
  alreadyReviewed: {tone: 'warning', icon: 'information-circle-outline'},
  withdrawalFailed: {tone: 'warning', icon: 'cloud-offline-outline'},
} as const;

export type NoticeName = keyof typeof appearances;

/** The props of a `Banner` or an `EmptyState`. */
export function buildNotice(t: TFunction, name: NoticeName) {
  return {
    ...appearances[name],
    title: t(`suggestions.notices.${name}.title`),
    message: t(`suggestions.notices.${name}.message`),
  };
}
