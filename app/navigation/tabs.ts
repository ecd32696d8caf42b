export const TABS = [
  {
    name: 'Map',
    labelKey: 'common.tabs.map',
    icon: 'map-outline',
    activeIcon: 'map',
  },
  {
    name: 'Saved',
    labelKey: 'common.tabs.saved',
    icon: 'bookmark-outline',
    activeIcon: 'bookmark',
  },
  {
    name: 'More',
    labelKey: 'common.tabs.more',
    icon: 'ellipsis-horizontal-circle-outline',
    activeIcon: 'ellipsis-horizontal-circle',
  },
] as const;

export type Tab = (typeof TABS)[number];
