import {View} from 'react-native';
import {radii, spacing} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {Card} from './Card';

const LINE_WIDTHS = ['70%', '90%', '45%'] as const;

/** Holds the position of a card whose content is loading. */
export function SkeletonCard() {
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, {width}]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {flexDirection: 'row', gap: spacing.md},
  tile: {
    width: 52,
    height: 52,
    borderRadius: radii.button,
    backgroundColor: colors.neutralSurface,
  },
  lines: {flex: 1, gap: spacing.md},
  line: {
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralSurface,
  },
}));
