import {useTranslation} from 'react-i18next';
import {Chip} from '../../../ui/Chip';
import {AUDIENCES} from '../formSchema';
import {useResourceField} from '../useResourceField';
import {ChipRow} from './ChipRow';
import {FieldGroup} from './FieldGroup';

export function AudienceField() {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useResourceField('audience');
  return (
    <FieldGroup {...fieldProps} role="radiogroup">
      <ChipRow>
        <Chip
          role="radio"
          label={t('resourceForm.everyone')}
          isSelected={value === null}
          onPress={() => setValue(null)}
        />
        {AUDIENCES.map(audience => (
          <Chip
            key={audience}
            role="radio"
            label={t(`vocabulary.audiences.${audience}`)}
            isSelected={audience === value}
            onPress={() => setValue(audience)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
