import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {spacing} from '../../styles/tokens';
import {BottomSheet} from '../../ui/BottomSheet';
import {Divider} from '../../ui/Divider';
import {Touchable} from '../../ui/Touchable';
import {ResourceSummary} from '../resource/ResourceSummary';
import {useOpenResource} from '../resource/useOpenResource';

type Props = {resources: Resource[]; onClose: () => void};

/** Lists the resources behind a marker that no zoom separates. */
export function SharedPositionSheet({resources, onClose}: Props) {
  const {t} = useTranslation();
  const filters = useAppSelector(selectFilters);
  const openResource = useOpenResource();
  return (
    <BottomSheet
      title={t('map.markers.sharedPosition', {count: resources.length})}
      onClose={onClose}>
      {resources.map((resource, index) => (
        <Fragment key={resource.id}>
          {index > 0 && <Divider />}
          <Touchable
            onPress={() => {
              onClose();
              openResource(resource);
            }}
            style={styles.row}>
            <ResourceSummary resource={resource} scope={filters} />
          </Touchable>
        </Fragment>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
});
