import {
  CATEGORIES,
  type Category,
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
