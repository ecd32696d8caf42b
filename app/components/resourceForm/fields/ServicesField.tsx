import {useTranslation} from 'react-i18next';
import {SERVICE_CODES} from '../../../common/resource';
import {formatService} from '../../../common/resourceFormat';
import {Chip} from '../../../ui/Chip';
import {toggleItem} from '../listUpdates';
import {useResourceField} from '../useResourceField';
import {ChipRow} from './ChipRow';
import {FieldGroup} from './FieldGroup';

export function ServicesField() {
  const {t} = useTranslation();
  const {
    value,
    originalValue = [],
    setValue,
    fieldProps,
  } = useResourceField('services');
  const services = [...new Set([...SERVICE_CODES, ...originalValue, ...value])];
  return (
    <FieldGroup {...fieldProps}>
      <ChipRow>
        {services.map(service => (
          <Chip
            key={service}
            label={formatService(t, service)}
            isSelected={value.includes(service)}
            onPress={() => setValue(toggleItem(value, service))}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}
