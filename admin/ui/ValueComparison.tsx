import {View} from 'react-native';
import {radii, spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppText} from '../../app/ui/AppText';

type Side = {label: string; lines: readonly string[]};

type Props = {before: Side; after: Side; isHighlighted?: boolean};

/** Two values of a field, side by side, with the lines that differ in bold. `isHighlighted` applies to `after`. */
export function ValueComparison({before, after, isHighlighted}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[before, after].map(side => {
        const otherSide = side === after ? before : after;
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
            {side.lines.map((line, index) => (
              <AppText
                key={index}
                weight={otherSide.lines.includes(line) ? 'regular' : 'semiBold'}
                color={
                  otherSide.lines.includes(line) ? 'textSecondary' : 'text'
                }>
                {line}
              </AppText>
            ))}
            {side.lines.length === 0 && (
              <AppText color="textSecondary">None</AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {
    flexGrow: 1,
    flexBasis: 180,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  accentCell: {backgroundColor: colors.accentSurface},
}));
