import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {radii, shadows} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';

type Props = {children: ReactNode};

/** A raised surface over the map. It scrolls when large text or a short window leaves too little room. */
export function FloatingPanel({children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  panel: {
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  scrollView: {flexGrow: 0, borderRadius: radii.card},
}));
