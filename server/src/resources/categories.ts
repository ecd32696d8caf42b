import {
  CATEGORIES,
  type Category,
  type HoursInterval,
  type ResourceFields,
  type ResourceType,
} from './resource-schemas.js';

const TYPE_BY_CATEGORY: Record<Category, ResourceType> = {
  meals: 'meal_site',
  groceries: 'pantry',
  kids: 'school_program',
};

const SERVICES_BY_CATEGORY: Record<Category, string[]> = {
  meals: ['meals', 'breakfast', 'lunch', 'dinner', 'snacks', 'kids_meals'],
  groceries: ['groceries', 'produce'],
  kids: ['kids_meals'],
};

export function deriveCategories({
  type,
  services,
  audience,
}: Pick<ResourceFields, 'type' | 'services' | 'audience'>): Category[] {
  return CATEGORIES.filter(
    category =>
      type === TYPE_BY_CATEGORY[category] ||
      audience === category ||
      services.some(service =>
        SERVICES_BY_CATEGORY[category].includes(service),
      ),
  );
}

/**
 * Whether `interval` offers one of `categories`. `kids` describes who is
 * served, so at a site for children every interval offers it.
 */
export function offersCategory(
  {type, audience}: Pick<ResourceFields, 'type' | 'audience'>,
  {service}: HoursInterval,
  categories: Category[],
): boolean {
  const isForKids = type === TYPE_BY_CATEGORY.kids || audience === 'kids';
  return categories.some(
    category =>
      service === undefined ||
      SERVICES_BY_CATEGORY[category].includes(service) ||
      (category === 'kids' && isForKids),
  );
}
