import {useTranslation} from 'react-i18next';
import {formatWeekOfMonth} from '../../../common/schedule/hoursFormat';
import {capitalizeText} from '../../../common/textFormat';
import {Chip} from '../../../ui/Chip';
import {FieldLabel} from '../../../ui/FieldLabel';
import {sortWeeks, WEEKS_OF_MONTH} from '../intervalValues';
import {toggleItem} from '../listUpdates';
import {ChipRow} from './ChipRow';

type Props = {weeks: number[]; onChange: (weeks: number[]) => void};

export function WeeksPicker({weeks, onChange}: Props) {
  const {t} = useTranslation();
  const label = t('resourceForm.hours.weeks');
  return (
    <>
      <FieldLabel label={label} />
      <ChipRow role="group" aria-label={label}>
        <Chip
          label={t('resourceForm.hours.everyWeek')}
          isSelected={weeks.length === 0}
          onPress={() => onChange([])}
        />
        {WEEKS_OF_MONTH.map(week => (
          <Chip
            key={week}
            label={capitalizeText(formatWeekOfMonth(t, week))}
            isSelected={weeks.includes(week)}
            onPress={() => onChange(sortWeeks(toggleItem(weeks, week)))}
          />
        ))}
      </ChipRow>
    </>
  );
}
