import {StyleSheet} from 'react-native';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Touchable} from '../../app/ui/Touchable';
import {layoutStyles} from '../ui/layoutStyles';
import {Shortcut} from '../ui/Shortcut';

type Props = {
  label: string;
  shortcutKey: string;
  isEnabled: boolean;
  onPress: () => void;
};

export function StepButton({label, ...shortcutProps}: Props) {
  return (
    <Touchable
      disabled={!shortcutProps.isEnabled}
      onPress={shortcutProps.onPress}
      style={[layoutStyles.row, styles.button]}>
      <AppText variant="detail" weight="semiBold" color="textSecondary">
        {label}
      </AppText>
      <Shortcut {...shortcutProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
