import {useTranslation} from 'react-i18next';
import {resourceTypeIcons} from '../../../styles/tokens';
import {Chip} from '../../../ui/Chip';
import {RESOURCE_TYPES} from '../formSchema';
import {useResourceField} from '../useResourceField';
import {ChipRow} from './ChipRow';
import {FieldGroup} from './FieldGroup';

export function TypeField() {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useResourceField('type');
  return (
    <FieldGroup {...fieldProps} role="radiogroup">
      <ChipRow>
        {RESOURCE_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            icon={resourceTypeIcons[type]}
            label={t(
              type === 'other'
                ? 'resourceForm.otherType'
                : `vocabulary.types.${type}`,
            )}
            isSelected={type === value}
            onPress={() => setValue(type)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
