import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {describeStatus} from '../../common/schedule/statusFormat';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {useCurrentTime} from '../../services/useCurrentTime';
import {spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {AppText} from '../../ui/AppText';
import {ResourceTypeTile} from '../../ui/ResourceTypeTile';
import {Touchable} from '../../ui/Touchable';
import {AudienceBadge} from '../resource/AudienceBadge';
import {useDistanceText} from '../resource/useDistanceText';
import {useOpenResource} from '../resource/useOpenResource';

type Props = {resource: Resource};

export function OpeningNextRow({resource}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const openResource = useOpenResource();
  const distanceText = useDistanceText(resource);
  const filters = useAppSelector(selectFilters);
  const {detail} = describeStatus(t, resource, useCurrentTime(), filters);
  return (
    <Touchable onPress={() => openResource(resource)} style={styles.row}>
      <ResourceTypeTile type={resource.type} size={40} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText weight="semiBold" numberOfLines={2} style={styles.name}>
            {resource.name}
          </AppText>
          <AppText variant="detail" weight="semiBold" color="textSecondary">
            {distanceText}
          </AppText>
        </View>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
        {resource.audience && <AudienceBadge audience={resource.audience} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  content: {flex: 1, alignItems: 'flex-start', gap: 2},
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // With large text, the distance wraps below the name.
  name: {flexGrow: 1, flexShrink: 1, flexBasis: '70%'},
}));
