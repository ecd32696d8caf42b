import {View, type ViewProps} from 'react-native';
import {radii, shadows, spacing} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
