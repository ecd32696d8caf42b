import {View} from 'react-native';
import {radii, shadows, spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {ToastContent} from './showToast';
import {TextButton} from './TextButton';
import {useAnnouncement} from './useAnnouncement';

type Props = ToastContent & {onHide: () => void};

export function ToastView({
  message,
  icon = 'checkmark-circle',
  action,
  onHide,
}: Props) {
  const styles = useStyles();
  useAnnouncement(message);

  function handleActionPress() {
    onHide();
    action?.onPress();
  }

  return (
    <View style={styles.toast}>
      <Icon name={icon} color="surface" />
      <AppText variant="detail" color="surface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="surface"
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 420,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: {flex: 1, paddingVertical: spacing.md},
}));
