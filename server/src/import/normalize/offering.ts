import {
  RESOURCE_TYPES,
  type ResourceType,
} from '../../resources/resource-schemas.js';
import {parseFlag} from '../columns/cell-text.js';
import {getText, listTexts, type MappedRow} from '../columns/map-row.js';

/** `FP` and `SK` abbreviate food pantry and soup kitchen. */
const SERVICE_PATTERNS = Object.entries({
  groceries:
    /\b(pantr(y|ies)|food ?(bank|shel(f|ves)|cupboard|closet|box(es)?|distribution|site|share)s?|grocer(y|ies)(?! store)|packaged food|shopping|commodit\w+|brown bag|senior box\w*|fridge|blessing box|mobile mar\w*|tefap|csfp|despensa|fp[a-z]{0,2})\b/i,
  produce: /\b(produce|vegetables)\b/i,
  meals: /\b(meals?|kitchens?|dining|congregate|comedor|sk[km]?)\b/i,
  breakfast: /\bbreakfasts?\b/i,
  lunch: /\blunch(es)?\b/i,
  dinner: /\b(dinner|supper)s?\b/i,
  snacks: /\bsnacks?\b/i,
  kids_meals:
    /\b((kids?|child|children|student|youth|school|summer)('?s)? (meals?|cafe|food service|lunch)|sfsp|sso)\b/i,
  baby_supplies: /\b(diapers?|formula|baby (food|supplies))\b/i,
  delivery: /\bdeliver(y|ed)\b/i,
  benefits_help:
    /\b(benefits|(snap|calfresh) (help|assistance|applications?|enrollment))\b/i,
});

const GROCERY_SERVICES = ['groceries', 'produce'];
const MEAL_SERVICES = ['meals', 'breakfast', 'lunch', 'dinner', 'snacks'];
const MOBILE_TYPE_PATTERN = /\b(mobile|pop.?up|truck|fpm|skm)\b/i;
/** Mobile is also a city, and part of "mobile home park". */
const MOBILE_NAME_PATTERN =
  /\bmobile (food|pantry|market|meals?|distribution)/i;

interface Offering {
  /** Undefined when the row does not show it. */
  type?: ResourceType;
  services: string[];
}

function listServices(text: string): string[] {
  const words = text.replaceAll('_', ' ').replace(/\bno \w+( meals?)?/gi, '');
  return SERVICE_PATTERNS.filter(([, pattern]) => pattern.test(words)).map(
    ([service]) => service,
  );
}

function inferType(services: string[]): ResourceType | undefined {
  if (services.some(service => GROCERY_SERVICES.includes(service))) {
    return 'pantry';
  }
  if (services.includes('kids_meals')) {
    return 'school_program';
  }
  return services.some(service => MEAL_SERVICES.includes(service))
    ? 'meal_site'
    : undefined;
}

export function namesFreeFood(text: string): boolean {
  return inferType(listServices(text)) !== undefined;
}

function listScheduledServices({scheduleCells}: MappedRow): string[] {
  return scheduleCells
    .filter(({text}) => parseFlag(text) ?? /\d/.test(text))
    .flatMap(({meal, service}) => meal ?? service ?? []);
}

/** Reads the type and service columns, and the name where they name no food. */
export function findOffering(row: MappedRow, name: string): Offering {
  const typeText = listTexts(row, 'type', 'program').join(', ');
  const typeServices = listServices(typeText);
  const listedServices = [
    ...typeServices,
    ...listServices(listTexts(row, 'services').join(', ')),
    ...listScheduledServices(row),
  ];
  const services = inferType(listedServices)
    ? listedServices
    : [
        ...listedServices,
        ...listServices(`${name}, ${getText(row, 'worksheet')}`),
      ];
  const typeCode = getText(row, 'type').toLowerCase().replaceAll(' ', '_');
  const isMobile =
    MOBILE_TYPE_PATTERN.test(typeText) || MOBILE_NAME_PATTERN.test(name);
  return {
    type:
      RESOURCE_TYPES.find(type => type === typeCode) ??
      (isMobile ? 'mobile' : (inferType(typeServices) ?? inferType(services))),
    // A mobile distribution that names no meal hands out groceries.
    services: [
      ...new Set(
        isMobile && !inferType(services)
          ? ['groceries', ...services]
          : services,
      ),
    ],
  };
}
