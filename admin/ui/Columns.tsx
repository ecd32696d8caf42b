import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';

type Props = {children: ReactNode; side: ReactNode};

/** `side` stands to the right of `children`, or below them where both do not fit. */
export function Columns({children, side}: Props) {
  return (
    <View style={styles.columns}>
      <View style={styles.mainColumn}>{children}</View>
      <View style={styles.sideColumn}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg},
  mainColumn: {flexGrow: 3, flexShrink: 1, flexBasis: 480, gap: spacing.lg},
  sideColumn: {flexGrow: 2, flexShrink: 1, flexBasis: 300, gap: spacing.lg},
});
