import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {SwitchRow} from '../../../ui/SwitchRow';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {
  ALL_DAY_TIMES,
  DEFAULT_TIMES,
  END_OF_DAY,
  findIntervalError,
  START_OF_DAY,
  type IntervalValues,
} from '../intervalValues';
import {RangeInputs} from './RangeInputs';
import {WeeksPicker} from './WeeksPicker';

type Props = {
  interval: IntervalValues;
  onChange: (interval: IntervalValues) => void;
};

export function IntervalControls({interval, onChange}: Props) {
  const {t} = useTranslation();
  const {TimeInput} = useDeviceServices();
  const {open, close, isOvernight, weeksOfMonth, date} = interval;
  const errorName = findIntervalError(interval);
  const errorMessage = errorName && t(`resourceForm.hours.errors.${errorName}`);
  useAnnouncement(errorMessage);

  function updateInterval(values: Partial<IntervalValues>) {
    onChange({...interval, ...values});
  }

  return (
    <>
      <RangeInputs
        Input={TimeInput}
        start={{
          label: t('resourceForm.hours.opens'),
          value: open,
          onChange: time => updateInterval({open: time}),
        }}
        // A picker has no 24:00, so it shows a midnight close as 00:00.
        end={{
          label: t('resourceForm.hours.closes'),
          value: close === END_OF_DAY ? START_OF_DAY : close,
          onChange: time =>
            updateInterval({close: time === START_OF_DAY ? END_OF_DAY : time}),
        }}
        errorMessage={errorMessage}
      />
      <SwitchRow
        label={t('resourceForm.hours.overnight')}
        description={t('resourceForm.hours.overnightHint')}
        isOn={isOvernight}
        onChange={isOn => updateInterval({isOvernight: isOn})}
      />
      <SwitchRow
        label={t('resourceForm.hours.allDay')}
        isOn={open === START_OF_DAY && close === END_OF_DAY}
        onChange={isOn => updateInterval(isOn ? ALL_DAY_TIMES : DEFAULT_TIMES)}
      />
      {!date && (
        <WeeksPicker
          weeks={weeksOfMonth}
          onChange={weeks => updateInterval({weeksOfMonth: weeks})}
        />
      )}
    </>
  );
}
