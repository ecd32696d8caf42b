export const COMMUNITY_HELPLINE_NUMBER = '211';

/** The USDA National Hunger Hotline, by language. Its published clock times conflict, so the app says only "weekdays". */
export const HUNGER_HOTLINE_NUMBERS = {
  en: '+18663486479',
  es: '+18778426273',
} as const;
