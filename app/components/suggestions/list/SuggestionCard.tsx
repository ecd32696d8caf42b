import {StyleSheet, View} from 'react-native';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../../common/dateFormat';
import {
  isSent,
  type EditSuggestion,
  type SuggestionState,
} from '../../../common/suggestion';
import {useCurrentTime} from '../../../services/useCurrentTime';
import type {Tone} from '../../../styles/themes';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Badge} from '../../../ui/Badge';
import {Card} from '../../../ui/Card';
import {DraftActions} from './DraftActions';
import {SuggestionSummary} from './SuggestionSummary';
import {WithdrawAction} from './WithdrawAction';

type Props = {
  suggestion: EditSuggestion;
  /** Called when the server turns out to hold a newer state. */
  onStaleState: () => void;
};

const stateTones: Record<SuggestionState, Tone> = {
  draft: 'neutral',
  sending: 'accent',
  pending: 'warning',
  accepted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

function formatLastEvent(
  t: TFunction,
  {state, updatedAt}: EditSuggestion,
  timeMs: number,
): string {
  const date = formatDate(
    t,
    updatedAt,
    isSameYear(updatedAt, timeMs) ? 'monthDay' : 'monthDayYear',
  );
  return t(`suggestions.events.${state === 'sending' ? 'draft' : state}`, {
    when: isSameDay(updatedAt, timeMs)
      ? t('suggestions.events.today')
      : t('suggestions.events.onDate', {date}),
  });
}

export function SuggestionCard({suggestion, onStaleState}: Props) {
  const {t} = useTranslation();
  const timeMs = useCurrentTime();
  const {original, changes, state} = suggestion;
  const resourceName = original?.name ?? changes.name ?? '';
  return (
    <Card role="group" aria-label={resourceName} style={styles.card}>
      <View style={styles.details}>
        <View style={styles.header}>
          <AppText variant="subheading" style={styles.name}>
            {resourceName}
          </AppText>
          <Badge
            tone={stateTones[state]}
            label={t(`suggestions.states.${state}`)}
          />
        </View>
        <SuggestionSummary suggestion={suggestion} />
        <AppText variant="detail" color="textSecondary">
          {formatLastEvent(t, suggestion, timeMs)}
        </AppText>
      </View>
      {isSent(suggestion) ? (
        <WithdrawAction
          suggestion={suggestion}
          resourceName={resourceName}
          onStaleState={onStaleState}
        />
      ) : (
        <DraftActions draft={suggestion} resourceName={resourceName} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  details: {gap: spacing.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: {flexShrink: 1},
});
