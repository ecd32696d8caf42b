import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../app/common/dateFormat';
import type {TimeInputProps} from '../app/services/device/deviceServices';
import {DateTimeField} from './DateTimeField';

/** The pickers edit a `Date`. This day has no daylight saving transition, so every time exists on it. */
const REFERENCE_DATE = '2025-01-15';

export function NativeTimeInput({
  value,
  onChange,
  ...fieldProps
}: TimeInputProps) {
  const {t} = useTranslation();
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      value={parseISO(`${REFERENCE_DATE}T${value}`)}
      valueText={formatTime(t, value)}
      onChange={date => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}
