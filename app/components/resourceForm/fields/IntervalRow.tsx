import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  buildHoursRows,
  formatInterval,
} from '../../../common/schedule/hoursFormat';
import {joinParts} from '../../../common/textFormat';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../../styles/tokens';
import {createStylesHook} from '../../../styles/useTheme';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import {
  findIntervalError,
  toHoursInterval,
  type IntervalValues,
} from '../intervalValues';
import {EditorPanel} from './EditorPanel';
import {IntervalControls} from './IntervalControls';

type Props = {
  interval: IntervalValues;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (interval: IntervalValues) => void;
  onRemove: () => void;
};

/** An interval's summary, above its editor. The editor of an invalid interval cannot be collapsed. */
export function IntervalRow({
  interval,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [{dayLabel, recurrenceLabel}] = buildHoursRows(t, [
    toHoursInterval(interval),
  ]);
  const times = formatInterval(t, interval);
  const qualifier = interval.date ? dayLabel : recurrenceLabel;
  const itemLabel = joinParts([dayLabel, times, recurrenceLabel], ', ');
  const isEditorVisible = isExpanded || Boolean(findIntervalError(interval));
  return (
    <View style={styles.interval}>
      <Touchable
        aria-label={itemLabel}
        aria-expanded={isEditorVisible}
        onPress={onToggle}
        style={styles.summary}>
        <View style={styles.summaryText}>
          <AppText>{times}</AppText>
          {qualifier ? (
            <AppText variant="detail" color="textSecondary">
              {qualifier}
            </AppText>
          ) : null}
        </View>
        <Icon
          name={isEditorVisible ? 'chevron-up' : 'create-outline'}
          color="textSecondary"
        />
      </Touchable>
      {isEditorVisible && (
        <EditorPanel itemLabel={itemLabel} onRemove={onRemove}>
          <IntervalControls interval={interval} onChange={onChange} />
        </EditorPanel>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  interval: {
    marginBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  summaryText: {flex: 1},
}));
