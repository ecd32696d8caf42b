import {useTranslation} from 'react-i18next';
import type {DateRange} from '../../../common/resource';
import {formatDateRange} from '../../../common/schedule/hoursFormat';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {isValidDateRange} from '../fieldRules';
import {EditorPanel} from './EditorPanel';
import {RangeInputs} from './RangeInputs';

type Props = {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onRemove: () => void;
};

export function DateRangeEditor({range, onChange, onRemove}: Props) {
  const {t} = useTranslation();
  const {DateInput} = useDeviceServices();
  const errorMessage = isValidDateRange(range)
    ? undefined
    : t('resourceForm.dates.endBeforeStart');
  useAnnouncement(errorMessage);
  return (
    <EditorPanel itemLabel={formatDateRange(t, range)} onRemove={onRemove}>
      <RangeInputs
        Input={DateInput}
        start={{
          label: t('resourceForm.dates.start'),
          value: range.startDate,
          onChange: startDate => onChange({...range, startDate}),
        }}
        end={{
          label: t('resourceForm.dates.end'),
          value: range.endDate,
          onChange: endDate => onChange({...range, endDate}),
        }}
        errorMessage={errorMessage}
      />
    </EditorPanel>
  );
}
