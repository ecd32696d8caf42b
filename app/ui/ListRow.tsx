import type {ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import type {ColorName} from '../styles/themes';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> & {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** Shown after the label, or below it when the two do not fit on one line. */
  value?: ReactNode;
  /** Defaults to a chevron. */
  accessory?: ReactNode;
};

export function ListRow({
  label,
  onPress,
  description,
  icon,
  color,
  value,
  accessory = <Icon name="chevron-forward" size={18} color="textSecondary" />,
  ...pressableProps
}: Props) {
  return (
    <Touchable {...pressableProps} onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color ?? 'textSecondary'} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText color={color}>{label}</AppText>
          {description ? (
            <AppText variant="detail" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <AppText variant="detail" color="textSecondary">
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: {flexShrink: 1},
});
