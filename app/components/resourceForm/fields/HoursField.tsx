import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatWeekday} from '../../../common/dateFormat';
import {capitalizeText} from '../../../common/textFormat';
import {spacing} from '../../../styles/tokens';
import {createStylesHook} from '../../../styles/useTheme';
import {AppText} from '../../../ui/AppText';
import {TextButton} from '../../../ui/TextButton';
import {createInterval, WEEKDAYS} from '../intervalValues';
import {removeItemAt, replaceItemAt} from '../listUpdates';
import {useResourceField} from '../useResourceField';
import {FieldGroup} from './FieldGroup';
import {IntervalRow} from './IntervalRow';

/** The intervals of each weekday. One interval at a time is expanded into its editor. */
export function HoursField() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {value: intervals, setValue, fieldProps} = useResourceField('hours');
  const [expandedIndex, setExpandedIndex] = useState<number>();

  function addInterval(day: number) {
    setValue([...intervals, createInterval(day, intervals)]);
    setExpandedIndex(intervals.length);
  }

  function removeInterval(index: number) {
    setValue(removeItemAt(intervals, index));
    setExpandedIndex(undefined);
  }

  function renderDay(day: number) {
    const dayName = capitalizeText(formatWeekday(t, day, 'long'));
    const hasHours = intervals.some(interval => interval.day === day);
    return (
      <View key={day} style={[styles.day, hasHours && styles.openDay]}>
        <View style={styles.dayHeader}>
          <AppText
            weight={hasHours ? 'semiBold' : 'regular'}
            color={hasHours ? 'text' : 'textSecondary'}>
            {dayName}
          </AppText>
          <TextButton
            icon="add-circle-outline"
            label={t('resourceForm.hours.add')}
            accessibilityLabel={`${t('resourceForm.hours.add')}: ${dayName}`}
            onPress={() => addInterval(day)}
          />
        </View>
        {intervals.map(
          (interval, index) =>
            interval.day === day && (
              <IntervalRow
                key={index}
                interval={interval}
                isExpanded={index === expandedIndex}
                onToggle={() =>
                  setExpandedIndex(index === expandedIndex ? undefined : index)
                }
                onChange={values => {
                  setValue(replaceItemAt(intervals, index, values));
                  setExpandedIndex(index);
                }}
                onRemove={() => removeInterval(index)}
              />
            ),
        )}
      </View>
    );
  }

  return (
    <FieldGroup {...fieldProps} label={t('resourceForm.hours.title')}>
      <View>{WEEKDAYS.map(renderDay)}</View>
    </FieldGroup>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  day: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  openDay: {paddingBottom: spacing.xs},
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
