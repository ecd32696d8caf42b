import {StyleSheet} from 'react-native';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../app/styles/tokens';
import {useIsWideLayout} from '../../app/styles/useIsWideLayout';
import {AppText} from '../../app/ui/AppText';
import {Badge} from '../../app/ui/Badge';
import {Icon, type IconName} from '../../app/ui/Icon';
import {formatNumber} from '../format';
import {buildOpenAction, type ScreenName} from '../routes';
import {ScreenLink} from '../ui/ScreenLink';

export type Section = {
  screenName: ScreenName;
  label: string;
  icon: IconName;
  activeIcon: IconName;
};

type Props = {section: Section; isActive: boolean; count?: number};

export function SectionLink({section, isActive, count = 0}: Props) {
  const isWideLayout = useIsWideLayout();
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <ScreenLink
      action={buildOpenAction(section.screenName)}
      isCurrent={isActive}
      style={[styles.link, isWideLayout ? styles.inline : styles.stacked]}>
      <Icon name={isActive ? section.activeIcon : section.icon} color={color} />
      <AppText
        variant={isWideLayout ? 'body' : 'caption'}
        weight="semiBold"
        color={color}>
        {section.label}
      </AppText>
      {isWideLayout && count > 0 && (
        <Badge tone="accent" label={formatNumber(count)} />
      )}
    </ScreenLink>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: radii.input,
  },
  inline: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  stacked: {flex: 1},
});
