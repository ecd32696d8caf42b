import {AudienceField} from './fields/AudienceField';
import {ClosuresField} from './fields/ClosuresField';
import {HoursField} from './fields/HoursField';
import {LanguagesField} from './fields/LanguagesField';
import {ResourceTextField} from './fields/ResourceTextField';
import {SeasonField} from './fields/SeasonField';
import {ServicesField} from './fields/ServicesField';
import {TypeField} from './fields/TypeField';
import type {FieldName} from './resourceFields';

type Props = {name: FieldName};

export function ResourceField({name}: Props) {
  switch (name) {
    case 'type':
      return <TypeField />;
    case 'hours':
      return <HoursField />;
    case 'season':
      return <SeasonField />;
    case 'closures':
      return <ClosuresField />;
    case 'services':
      return <ServicesField />;
    case 'languages':
      return <LanguagesField />;
    case 'audience':
      return <AudienceField />;
    default:
      return <ResourceTextField name={name} />;
  }
}
