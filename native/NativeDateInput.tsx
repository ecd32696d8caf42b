import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../app/common/dateFormat';
import type {DateInputProps} from '../app/services/device/deviceServices';
import {DateTimeField} from './DateTimeField';

export function NativeDateInput({
  value,
  onChange,
  ...fieldProps
}: DateInputProps) {
  const {t} = useTranslation();
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={parseISO(value)}
      valueText={formatDate(t, value, 'monthDayYear')}
      onChange={date => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
