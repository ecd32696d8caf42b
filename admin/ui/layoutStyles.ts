import {StyleSheet} from 'react-native';
import {spacing} from '../../app/styles/tokens';

export const PAGE_MAX_WIDTH = 1120;

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  /** A screen's centered column of cards. */
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
