import type {components} from '../services/api/schema.generated';

export type Resource = components['schemas']['Resource'];
export type ResourceType = Resource['type'];
export type Address = Resource['address'];
export type HoursInterval = Resource['hours'][number];
export type Category = Resource['categories'][number];
export type DateRange = NonNullable<Resource['season']>;

export const EMPTY_ADDRESS: Address = {line1: '', city: '', state: '', zip: ''};

/** The service codes that the app translates. Any other service is shown as it is. */
export const SERVICE_CODES = [
  'groceries',
  'produce',
  'meals',
  'breakfast',
  'lunch',
  'dinner',
  'snacks',
  'kids_meals',
  'baby_supplies',
  'delivery',
  'benefits_help',
] as const;
