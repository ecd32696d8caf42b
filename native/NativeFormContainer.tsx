import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {FormContainerProps} from '../app/services/device/deviceServices';

/** Points between the caret and the footer: the rest of the field and its error message. */
const CARET_MARGIN = 48;

export function NativeFormContainer({
  children,
  footer,
  contentContainerStyle,
  scrollViewRef,
}: FormContainerProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const keyboardAwareRef = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    scrollViewRef,
    () => keyboardAwareRef.current,
  );

  // The open keyboard covers the bottom safe-area inset, so that part of the footer slides behind it.
  return (
    <View style={styles.container}>
      <KeyboardAwareScrollView
        ref={keyboardAwareRef}
        bottomOffset={footerHeight - insets.bottom + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentContainerStyle}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{opened: insets.bottom}}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
