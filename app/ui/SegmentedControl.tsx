import {View} from 'react-native';
import {fixedColors, radii, spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              isCentered
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'accent' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.neutralSurface,
  },
  segment: {
    flexGrow: 1,
    minWidth: 120,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderColor: fixedColors.transparent,
    borderRadius: radii.button,
  },
  selectedSegment: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
