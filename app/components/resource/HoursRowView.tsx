import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatService} from '../../common/resourceFormat';
import {
  formatTimeRange,
  type HoursRow,
} from '../../common/schedule/hoursFormat';
import {radii, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';

type Props = {row: HoursRow; isToday: boolean};

export function HoursRowView({
  row: {dayLabel, recurrenceLabel, intervals},
  isToday,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const weight = isToday ? 'bold' : 'regular';
  return (
    <View accessible style={[styles.row, isToday && styles.today]}>
      <View style={styles.day}>
        <AppText weight={weight}>
          {isToday ? t('resource.todayRow', {day: dayLabel}) : dayLabel}
        </AppText>
        {recurrenceLabel ? (
          <AppText variant="caption" color="textSecondary">
            {recurrenceLabel}
          </AppText>
        ) : null}
      </View>
      <View style={styles.times}>
        {intervals.map((interval, index) => (
          <AppText key={index} weight={weight} style={styles.time}>
            {interval.service ? (
              <AppText variant="caption" color="textSecondary">
                {`${formatService(t, interval.service)}  `}
              </AppText>
            ) : null}
            {formatTimeRange(t, interval)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  today: {backgroundColor: colors.accentSurface},
  day: {maxWidth: '100%'},
  times: {flexGrow: 1, maxWidth: '100%'},
  time: {textAlign: 'right'},
}));
