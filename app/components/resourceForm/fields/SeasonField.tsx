import {useTranslation} from 'react-i18next';
import {useResourceField} from '../useResourceField';
import {AddDateRangeButton} from './AddDateRangeButton';
import {DateRangeEditor} from './DateRangeEditor';
import {FieldGroup} from './FieldGroup';

export function SeasonField() {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useResourceField('season');
  return (
    <FieldGroup {...fieldProps} hint={t('resourceForm.dates.seasonHint')}>
      {value ? (
        <DateRangeEditor
          range={value}
          onChange={setValue}
          onRemove={() => setValue(null)}
        />
      ) : (
        <AddDateRangeButton
          label={t('resourceForm.dates.addSeason')}
          onAdd={setValue}
        />
      )}
    </FieldGroup>
  );
}
