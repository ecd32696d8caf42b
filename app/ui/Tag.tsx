import {View} from 'react-native';
import {spacing} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';

type Props = {label: string};

export function Tag({label}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: spacing.sm,
  },
}));
