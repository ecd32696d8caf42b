import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import type {ToastContent} from './showToast';
import {ToastView} from './ToastView';

/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 84;

// The library only moves a hidden toast off screen, where its action would stay focusable.
const toastConfig = {
  notice: ({isVisible, props, hide}: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastView {...props} onHide={hide} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
