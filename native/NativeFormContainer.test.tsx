import {createRef} from 'react';
import {Text, type ScrollView} from 'react-native';
import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {NativeFormContainer} from './NativeFormContainer';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAwareScrollView: require('react-native').ScrollView,
  KeyboardStickyView: 'KeyboardStickyView',
}));

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

function renderForm() {
  const scrollViewRef = createRef<ScrollView>();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <NativeFormContainer
        footer={<Text>Send</Text>}
        scrollViewRef={scrollViewRef}>
        <Text>Name</Text>
      </NativeFormContainer>
    </SafeAreaInsetsContext>,
  );
  return {
    scrollViewRef,
    scrollView: screen.UNSAFE_getByType(KeyboardAwareScrollView),
    stickyView: screen.UNSAFE_getByType(KeyboardStickyView),
  };
}

it('keeps the footer on the keyboard without its safe-area inset', () => {
  const {stickyView} = renderForm();

  expect(within(stickyView).getByText('Send')).toBeVisible();
  expect(stickyView.props.offset).toEqual({opened: INSETS.bottom});
});

it('scrolls the focused field clear of a tall footer', () => {
  const {scrollView, stickyView} = renderForm();

  fireEvent(stickyView, 'layout', {nativeEvent: {layout: {height: 200}}});

  expect(scrollView.props.bottomOffset).toBeGreaterThan(200 - INSETS.bottom);
});

it('passes the first tap to a control while the keyboard is open', () => {
  expect(renderForm().scrollView.props.keyboardShouldPersistTaps).toBe(
    'handled',
  );
});

it('exposes the scroll view through scrollViewRef', () => {
  const {scrollView, scrollViewRef} = renderForm();

  expect(scrollViewRef.current).toBe(scrollView.instance);
});
