import {StyleSheet, View} from 'react-native';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {Touchable} from '../../ui/Touchable';
import {useExternalActions} from '../../ui/useExternalActions';

type Props = {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
  /** Names the copy button, which appears where a missing dialer or mail app cannot be detected. */
  copyLabel?: string;
};

export const FIELD_ICON_SIZE = 22;

export function FieldRow({icon, label, value, onPress, copyLabel}: Props) {
  const {links} = useDeviceServices();
  const {copyValue} = useExternalActions();
  const accessibilityLabel = `${label} ${value}`;
  const content = (
    <>
      <Icon
        name={icon}
        size={FIELD_ICON_SIZE}
        color="textSecondary"
        style={styles.icon}
      />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText color={onPress ? 'accent' : 'text'} selectable={!onPress}>
          {value}
        </AppText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.field}>
        {content}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.field, styles.texts]}>
        {content}
      </Touchable>
      {copyLabel && !links.detectsMissingHandler ? (
        <IconButton
          icon="copy-outline"
          iconSize={20}
          color="textSecondary"
          accessibilityLabel={copyLabel}
          onPress={() => copyValue(value)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  field: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  icon: {marginTop: spacing.sm},
  texts: {flex: 1},
});
