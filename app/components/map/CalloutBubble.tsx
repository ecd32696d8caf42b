import {View, type ViewProps} from 'react-native';
import type {Resource} from '../../common/resource';
import {toneColors, type Tone} from '../../styles/themes';
import {radii, shadows, spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {AudienceBadge} from '../resource/AudienceBadge';

type Props = Pick<ViewProps, 'onLayout'> & {
  resource: Resource;
  distanceText?: string;
  statusText: string;
  statusTone: Tone;
  staleHint?: string;
};

export function CalloutBubble({
  resource: {name, audience},
  distanceText,
  statusText,
  statusTone,
  staleHint,
  onLayout,
}: Props) {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.bubble}>
      <View style={styles.content}>
        <AppText variant="subheading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {distanceText && `${distanceText} · `}
          <AppText
            variant="detail"
            weight="semiBold"
            color={toneColors[statusTone].foreground}>
            {statusText}
          </AppText>
        </AppText>
        {staleHint ? (
          <AppText variant="caption" weight="semiBold" color="warning">
            {staleHint}
          </AppText>
        ) : null}
        {audience && (
          <View style={styles.audience}>
            <AudienceBadge audience={audience} />
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 280,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {flexShrink: 1},
  audience: {flexDirection: 'row', marginTop: spacing.xs},
}));
