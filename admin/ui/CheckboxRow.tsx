import {StyleSheet, View} from 'react-native';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {SelectionIcon} from '../../app/ui/SelectionIcon';
import {Touchable} from '../../app/ui/Touchable';
import {Shortcut} from './Shortcut';

type Props = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  shortcutKey?: string;
};

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  shortcutKey,
}: Props) {
  const toggleValue = () => onChange(!isChecked);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleValue}
      style={styles.row}>
      <SelectionIcon role="checkbox" isSelected={isChecked} />
      <View style={styles.labels}>
        <AppText weight="semiBold">{label}</AppText>
        {description ? (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {shortcutKey ? (
        <Shortcut shortcutKey={shortcutKey} onPress={toggleValue} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  labels: {flex: 1},
});
