import {View} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {spacing} from '../../app/styles/tokens';
import {useIsWideLayout} from '../../app/styles/useIsWideLayout';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppLogo} from '../../app/ui/AppLogo';
import {AppText} from '../../app/ui/AppText';
import {buildQueueQuery, FIRST_QUEUE_PAGE} from '../review/useQueue';
import type {ScreenName} from '../routes';
import {AccountButton} from '../session/AccountButton';
import {SectionLink, type Section} from './SectionLink';

type Props = {
  /** The stack, from bottom to top. */
  screenNames: ScreenName[];
};

const SECTIONS: Section[] = [
  {
    screenName: 'Review',
    label: 'Review',
    icon: 'file-tray-outline',
    activeIcon: 'file-tray',
  },
  {
    screenName: 'Resources',
    label: 'Listings',
    icon: 'basket-outline',
    activeIcon: 'basket',
  },
  {
    screenName: 'CallList',
    label: 'Needs a call',
    icon: 'call-outline',
    activeIcon: 'call',
  },
  {
    screenName: 'Transfer',
    label: 'Data',
    icon: 'server-outline',
    activeIcon: 'server',
  },
];

export function NavigationBar({screenNames}: Props) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const {data: queue} = useQuery(buildQueueQuery(FIRST_QUEUE_PAGE));
  const activeScreenName =
    screenNames.findLast(name =>
      SECTIONS.some(({screenName}) => screenName === name),
    ) ?? 'Resources';
  const links = (
    <View
      role="navigation"
      style={[styles.links, !isWideLayout && styles.linkRow]}>
      {SECTIONS.map(section => (
        <SectionLink
          key={section.screenName}
          section={section}
          isActive={section.screenName === activeScreenName}
          count={section.screenName === 'Review' ? queue?.counts.all : 0}
        />
      ))}
    </View>
  );
  return (
    <View role="banner" style={styles.bar}>
      <AppLogo size={36} />
      <AppText variant="heading" numberOfLines={1} style={styles.name}>
        Back office
      </AppText>
      {isWideLayout && links}
      <AccountButton />
      {!isWideLayout && links}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: {flex: 1},
  links: {flexDirection: 'row'},
  linkRow: {width: '100%'},
}));
