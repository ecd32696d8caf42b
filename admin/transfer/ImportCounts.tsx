import {View} from 'react-native';
import {radii, spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';
import type {ImportSummary} from '../api/adminTypes';
import {formatNumber} from '../format';

type Props = {summary: ImportSummary};

const COUNTS = [
  {name: 'createdCount', label: 'New'},
  {name: 'updatedCount', label: 'Updated'},
  {name: 'closedCount', label: 'Closed'},
  {name: 'unchangedCount', label: 'Unchanged'},
  {name: 'duplicateCount', label: 'Duplicates'},
  {name: 'skippedCount', label: 'Skipped'},
] as const;

export function ImportCounts({summary}: Props) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.grid}>
      {COUNTS.map(({name, label}) => (
        <View key={name} role="listitem" style={styles.cell}>
          <AppText
            variant="title"
            color={summary[name] > 0 ? 'text' : 'textSecondary'}>
            {formatNumber(summary[name])}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 110,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
