import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {buildHandoutEntry, formatHandoutEntry} from '../../common/handout';
import type {Resource} from '../../common/resource';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  resourceSaved,
  resourceUnsaved,
  selectSavedResource,
} from '../../redux/savedSlice';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {getTimestamp} from '../../services/getTimestamp';
import {spacing} from '../../styles/tokens';
import {useExternalActions} from '../../ui/useExternalActions';
import {ActionTile} from './ActionTile';

type Props = {resource: Resource};

export function ResourceActions({resource}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clock, websiteUrl, announceMessage} = useDeviceServices();
  const {openDirections, callPhone, shareText} = useExternalActions();
  const isSaved = useAppSelector(
    state => selectSavedResource(state, resource.id) !== undefined,
  );
  const {id, name, phone} = resource;

  function saveResource() {
    dispatch(
      resourceSaved({
        resourceId: id,
        snapshot: resource,
        savedAt: getTimestamp(clock),
      }),
    );
    announceMessage(t('resource.savedNotice'));
  }

  function shareResource() {
    const entry = buildHandoutEntry(resource, {
      t,
      timeMs: clock.getTime(),
      websiteUrl,
    });
    shareText(name, formatHandoutEntry(entry));
  }

  return (
    <View style={styles.actions}>
      <ActionTile
        isPrimary={resource.status === 'active'}
        icon="navigate"
        label={t('resource.directions')}
        onPress={() => openDirections(resource)}
      />
      {phone ? (
        <ActionTile
          icon="call-outline"
          label={t('resource.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      {isSaved ? (
        <ActionTile
          icon="bookmark"
          label={t('resource.saved')}
          accessibilityLabel={t('resource.unsave')}
          onPress={() => dispatch(resourceUnsaved(id))}
        />
      ) : (
        <ActionTile
          icon="bookmark-outline"
          label={t('resource.save')}
          onPress={saveResource}
        />
      )}
      <ActionTile
        icon="share-outline"
        label={t('resource.share')}
        onPress={shareResource}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
