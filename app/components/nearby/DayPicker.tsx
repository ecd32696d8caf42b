import {View} from 'react-native';
import {daysInWeek} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/dateFormat';
import {addDaysToDate} from '../../common/schedule/calendarDay';
import {formatDayName} from '../../common/schedule/statusFormat';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {searchActions} from '../../redux/searchSlice';
import {useCurrentDate} from '../../services/useCurrentDate';
import {BottomSheet} from '../../ui/BottomSheet';
import {OptionRow} from '../../ui/OptionRow';

type Props = {onClose: () => void};

export function DayPicker({onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useCurrentDate();
  const selectedDate = useAppSelector(selectFilters).date;
  const dates = Array.from({length: daysInWeek}, (_, index) =>
    addDaysToDate(today, index),
  );
  const title = t('nearby.dayPicker.title');

  function selectDate(date: string | undefined) {
    dispatch(searchActions.dateSelected(date));
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <OptionRow
          role="radio"
          label={t('nearby.dayPicker.any')}
          isSelected={selectedDate === undefined}
          onPress={() => selectDate(undefined)}
        />
        {dates.map(date => (
          <OptionRow
            key={date}
            role="radio"
            label={formatDayName(t, date, today)}
            value={formatDate(t, date, 'weekdayMonthDay')}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
