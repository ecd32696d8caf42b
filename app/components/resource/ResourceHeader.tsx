import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/dateFormat';
import type {Resource} from '../../common/resource';
import {joinParts} from '../../common/textFormat';
import {spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {AudienceBadge} from './AudienceBadge';
import {OpeningStatusLine} from './OpeningStatusLine';
import {ResourceActions} from './ResourceActions';
import {useDistanceText} from './useDistanceText';

type Props = {
  resource: Resource;
  /** Notices. They come before the actions, so that they are read before "Directions". */
  children: ReactNode;
};

export function ResourceHeader({resource, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const distance = useDistanceText(resource);
  const {name, type, audience, hours, status, isVerified, lastVerified} =
    resource;
  const date = formatDate(t, lastVerified, 'monthDayYear');
  return (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        <AppText color="textSecondary">
          {joinParts([
            t(`vocabulary.types.${type}`),
            distance && t('resource.distance', {distance}),
          ])}
        </AppText>
      </View>
      <View style={styles.facts}>
        {status === 'active' && hours.length > 0 && (
          <OpeningStatusLine resource={resource} />
        )}
        {audience && <AudienceBadge audience={audience} />}
        <View style={styles.verification}>
          <Icon
            name={isVerified ? 'shield-checkmark-outline' : 'calendar-outline'}
            size={15}
            color="textSecondary"
          />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.verificationText}>
            {t(isVerified ? 'resource.checked' : 'resource.updated', {date})}
          </AppText>
        </View>
      </View>
      {children}
      <ResourceActions resource={resource} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  verification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  verificationText: {flexShrink: 1},
}));
