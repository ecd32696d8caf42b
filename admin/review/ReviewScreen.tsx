import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStylesHook} from '../../app/styles/useTheme';
import {refreshDirectory} from '../api/queryClient';
import type {ScreenProps} from '../routes';
import {layoutStyles} from '../ui/layoutStyles';
import {QueueList} from './QueueList';
import {ReviewPane} from './ReviewPane';
import {ReviewToolbar} from './ReviewToolbar';
import {useQueue} from './useQueue';

const SPLIT_LAYOUT_MIN_WIDTH = 960;

export function ReviewScreen({navigation, route}: ScreenProps<'Review'>) {
  const styles = useStyles();
  const isSplitLayout = useWindowDimensions().width >= SPLIT_LAYOUT_MIN_WIDTH;
  const queue = useQueue();
  const serverId = route.params?.serverId;
  const isLoading = queue.query.isPending || queue.query.isPlaceholderData;
  const index = queue.serverIds.findIndex(id => id === serverId);
  const [firstId, previousId, nextId] = [0, index - 1, index + 1].map<
    string | undefined
  >(idIndex => queue.serverIds[idIndex]);

  useEffect(() => {
    if (isSplitLayout && !serverId && firstId) {
      navigation.setParams({serverId: firstId});
    }
  }, [firstId, isSplitLayout, navigation, serverId]);

  function openSuggestion(id: string | undefined) {
    navigation.setParams({serverId: id});
  }

  async function openNextSuggestion() {
    await queue.query.refetch();
    openSuggestion(nextId);
    refreshDirectory();
  }

  return (
    <View style={styles.screen}>
      {(isSplitLayout || !serverId) && (
        <View
          style={
            isSplitLayout && (serverId || firstId || isLoading)
              ? styles.sidePane
              : layoutStyles.fill
          }>
          <QueueList
            queue={queue}
            openId={serverId}
            onParamsChange={params => {
              queue.setParams(params);
              openSuggestion(undefined);
            }}
          />
        </View>
      )}
      {serverId && (
        <View style={layoutStyles.fill}>
          <ReviewToolbar
            previousId={previousId}
            nextId={nextId}
            hasQueueButton={!isSplitLayout}
            onOpen={openSuggestion}
          />
          <ReviewPane
            key={serverId}
            serverId={serverId}
            onDone={openNextSuggestion}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, flexDirection: 'row'},
  sidePane: {width: 380, borderRightWidth: 1, borderRightColor: colors.divider},
}));
