import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../styles/tokens';

type Props = {isCentered?: boolean; children: ReactNode};

/** A screen's scrolling column of cards. It is focusable, so that a keyboard can scroll plain text. */
export function ScrollContent({isCentered, children}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        isCentered && styles.centered,
        {paddingBottom: insets.bottom + spacing.xl},
      ]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});
