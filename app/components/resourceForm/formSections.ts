import type {IconName} from '../../ui/Icon';
import type {FieldName} from './resourceFields';

export type SectionName =
  'identity' | 'hours' | 'contact' | 'services' | 'audience' | 'dates';
export type Section = {
  name: SectionName;
  icon: IconName;
  fieldNames: FieldName[];
};

/** A new resource requires `type`, so it joins the other required fields in the first section. */
export function listSections(isNewResource: boolean): Section[] {
  const identityFields: FieldName[] = ['name', 'line1', 'city', 'state', 'zip'];
  const serviceFields: FieldName[] = ['services', 'languages'];
  return [
    {
      name: 'identity',
      icon: 'location-outline',
      fieldNames: isNewResource ? [...identityFields, 'type'] : identityFields,
    },
    {name: 'hours', icon: 'time-outline', fieldNames: ['hours', 'hoursNote']},
    {
      name: 'contact',
      icon: 'call-outline',
      fieldNames: ['phone', 'email', 'website'],
    },
    {
      name: 'services',
      icon: 'basket-outline',
      fieldNames: isNewResource ? serviceFields : ['type', ...serviceFields],
    },
    {
      name: 'audience',
      icon: 'people-outline',
      fieldNames: ['audience', 'eligibility'],
    },
    {
      name: 'dates',
      icon: 'calendar-outline',
      fieldNames: ['season', 'closures'],
    },
  ];
}
