import {View} from 'react-native';
import {createStylesHook} from '../styles/useTheme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.divider},
}));
