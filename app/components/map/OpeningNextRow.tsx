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
        <AppText weight="semiBold" numberOfLines={2}>
          {resource.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
        {resource.audience && <AudienceBadge audience={resource.audience} />}
      </View>
      <AppText variant="detail" weight="semiBold" color="textSecondary">
        {distanceText}
      </AppText>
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
  content: {flex: 1, alignItems: 'flex-start'},
}));
