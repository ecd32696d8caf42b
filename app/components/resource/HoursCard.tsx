import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {
  buildHoursRows,
  formatHoursNotes,
  getUpcomingHours,
} from '../../common/schedule/hoursFormat';
import {getLocalTime} from '../../common/schedule/localTime';
import {getIntervalsOnDate} from '../../common/schedule/openingStatus';
import {useCurrentTime} from '../../services/useCurrentTime';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {HoursRowView} from './HoursRowView';

type Props = {resource: Resource};

export function HoursCard({resource}: Props) {
  const {t} = useTranslation();
  const today = getLocalTime(useCurrentTime(), resource.timeZone).date;
  const todayIntervals =
    resource.status === 'active' ? getIntervalsOnDate(resource, today) : [];
  const rows = buildHoursRows(t, getUpcomingHours(resource.hours, today));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('resource.hours')}
      </AppText>
      {rows.map(row => (
        <HoursRowView
          key={row.key}
          row={row}
          isToday={todayIntervals.includes(row.intervals[0])}
        />
      ))}
      {formatHoursNotes(t, resource, today).map(note => (
        <AppText
          key={note}
          selectable
          variant={rows.length > 0 ? 'detail' : 'body'}
          color={rows.length > 0 ? 'textSecondary' : 'text'}>
          {note}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
