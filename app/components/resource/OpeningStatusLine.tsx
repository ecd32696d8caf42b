import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatStaleHint} from '../../common/listingAge';
import type {Resource} from '../../common/resource';
import {
  describeStatus,
  type StatusScope,
} from '../../common/schedule/statusFormat';
import {spacing} from '../../styles/tokens';
import {useCurrentTime} from '../../services/useCurrentTime';
import {AppText} from '../../ui/AppText';
import {Badge} from '../../ui/Badge';

type Props = {
  resource: Resource;
  scope?: StatusScope;
  showsStaleHint?: boolean;
};

/** The only part of a row that re-renders when the clock ticks. */
export function OpeningStatusLine({resource, scope, showsStaleHint}: Props) {
  const {t} = useTranslation();
  const timeMs = useCurrentTime();
  const {tone, label, detail} = describeStatus(t, resource, timeMs, scope);
  const staleHint =
    showsStaleHint &&
    resource.status === 'active' &&
    formatStaleHint(t, resource, timeMs);
  return (
    <View style={styles.line}>
      {label ? <Badge tone={tone} label={label} /> : null}
      {detail ? (
        <AppText
          variant="detail"
          color="textSecondary"
          numberOfLines={3}
          style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {staleHint ? (
        <AppText variant="caption" weight="semiBold" color="warning">
          {staleHint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detail: {flexShrink: 1},
});
