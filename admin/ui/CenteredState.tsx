import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {EmptyState} from '../../app/ui/EmptyState';

/** An `EmptyState` in the middle of the remaining space. */
export function CenteredState(props: ComponentProps<typeof EmptyState>) {
  return (
    <View style={styles.container}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
});
