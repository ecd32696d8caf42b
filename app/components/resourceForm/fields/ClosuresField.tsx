import {useTranslation} from 'react-i18next';
import {removeItemAt, replaceItemAt} from '../listUpdates';
import {useResourceField} from '../useResourceField';
import {AddDateRangeButton} from './AddDateRangeButton';
import {DateRangeEditor} from './DateRangeEditor';
import {FieldGroup} from './FieldGroup';

export function ClosuresField() {
  const {t} = useTranslation();
  const {value, setValue, fieldProps} = useResourceField('closures');
  return (
    <FieldGroup {...fieldProps} hint={t('resourceForm.dates.closuresHint')}>
      {value.map((closure, index) => (
        <DateRangeEditor
          key={index}
          range={closure}
          onChange={range => setValue(replaceItemAt(value, index, range))}
          onRemove={() => setValue(removeItemAt(value, index))}
        />
      ))}
      <AddDateRangeButton
        label={t('resourceForm.dates.addClosure')}
        onAdd={range => setValue([...value, range])}
      />
    </FieldGroup>
  );
}
