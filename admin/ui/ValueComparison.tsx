import {View} from 'react-native';
import {radii, spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';

type Side = {label: string; lines: readonly string[]};

type Props = {before: Side; after: Side; isHighlighted?: boolean};

/** Two values of a field, side by side. `isHighlighted` applies to `after`. */
export function ValueComparison({before, after, isHighlighted}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[before, after].map(side => {
        const hasAccent = isHighlighted && side === after;
        return (
          <View
            key={side.label}
            style={[styles.cell, hasAccent && styles.accentCell]}>
            <AppText
              variant="caption"
              weight="semiBold"
              color={hasAccent ? 'accent' : 'textSecondary'}>
              {side.label}
            </AppText>
            <AppText color={side.lines.length > 0 ? 'text' : 'textSecondary'}>
              {side.lines.join('\n') || 'None'}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  accentCell: {backgroundColor: colors.accentSurface},
}));
