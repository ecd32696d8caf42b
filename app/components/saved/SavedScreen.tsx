import {useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  resourceSaved,
  resourceUnsaved,
  selectSavedResources,
  type SavedResource,
} from '../../redux/savedSlice';
import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {showToast} from '../../ui/showToast';
import {TabScreen} from '../../ui/TabScreen';
import {usePullToRefresh} from '../../ui/usePullToRefresh';
import {HandoutButton} from '../handout/HandoutButton';
import {FindFoodButton} from '../resource/FindFoodButton';
import {useOpenResource} from '../resource/useOpenResource';
import {SavedRow} from './SavedRow';
import {useSnapshotRefresh} from './useSnapshotRefresh';

export default function SavedScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const savedResources = useAppSelector(selectSavedResources);
  const openResource = useOpenResource();
  const {isOffline, refreshSnapshots} = useSnapshotRefresh();
  const refreshProps = usePullToRefresh(refreshSnapshots);

  const removeSaved = useCallback(
    (saved: SavedResource) => {
      dispatch(resourceUnsaved(saved.resourceId));
      showToast({
        message: t('saved.removed', {name: saved.snapshot.name}),
        icon: 'trash-outline',
        action: {
          label: t('saved.undo'),
          onPress: () => dispatch(resourceSaved(saved)),
        },
      });
    },
    [dispatch, t],
  );

  if (savedResources.length === 0) {
    return (
      <TabScreen title={t('common.tabs.saved')}>
        <ScrollContent isCentered>
          <EmptyState
            icon="bookmark-outline"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}>
            <FindFoodButton />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t('common.tabs.saved')} action={<HandoutButton />}>
      <GestureHandlerRootView>
        <FlatList
          {...refreshProps}
          data={savedResources}
          keyExtractor={saved => saved.resourceId}
          renderItem={({item}) => (
            <SavedRow
              saved={item}
              onOpen={openResource}
              onRemove={removeSaved}
            />
          )}
          ListHeaderComponent={
            isOffline ? (
              <Banner
                tone="warning"
                icon="cloud-offline-outline"
                title={t('common.offline')}
                message={t('saved.offlineMessage')}
              />
            ) : null
          }
          contentContainerStyle={styles.list}
        />
      </GestureHandlerRootView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
