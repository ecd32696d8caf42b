import {ScrollView, StyleSheet, View} from 'react-native';
import type {FormContainerProps} from '../app/services/device/deviceServices';

/** The browser itself scrolls the focused field clear of the keyboard. */
export function WebFormContainer({
  children,
  footer,
  contentContainerStyle,
  scrollViewRef,
}: FormContainerProps) {
  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentContainerStyle}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
