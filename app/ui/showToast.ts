import Toast from 'react-native-toast-message';
import type {IconName} from './Icon';

export type ToastContent = {
  message: string;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
};

const VISIBILITY_MS = 4_000;
const ACTION_VISIBILITY_MS = 8_000;

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
}
