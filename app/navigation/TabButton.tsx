import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import type {Tab} from './tabs';

type Props = {
  tab: Tab;
  isActive: boolean;
  layout: 'stacked' | 'inline';
  onPress: () => void;
};

/** Three labels must fit side by side at 320 pt. */
const MAX_FONT_SCALE = 1.4;

export function TabButton({tab, isActive, layout, onPress}: Props) {
  const {t} = useTranslation();
  const color = isActive ? 'accent' : 'textSecondary';
  const isStacked = layout === 'stacked';
  return (
    <Touchable
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, styles[layout]]}>
      <Icon
        name={isActive ? tab.activeIcon : tab.icon}
        size={isStacked ? 24 : 20}
        color={color}
      />
      <AppText
        variant={isStacked ? 'caption' : 'body'}
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(tab.labelKey)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  stacked: {
    flexGrow: 1,
    minWidth: 80,
    flexBasis: 0,
    gap: 2,
    paddingVertical: 6,
  },
  inline: {flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md},
});
