import {StyleSheet, View} from 'react-native';
import {spacing, TOUCH_TARGET_SIZE} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Touchable} from '../../ui/Touchable';
import {useHelplines} from './useHelplines';

type Props = {
  /** True when calling is the only next step. */
  isPrimary?: boolean;
};

export function HelplineButtons({isPrimary}: Props) {
  const {helplineLabel, hotlineDetails, callHelpline, callHotline} =
    useHelplines();
  return (
    <View>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="call-outline"
        label={helplineLabel}
        onPress={callHelpline}
      />
      <Touchable onPress={callHotline} style={styles.hotline}>
        <AppText variant="detail" weight="semiBold" color="accent" isCentered>
          {hotlineDetails}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hotline: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
