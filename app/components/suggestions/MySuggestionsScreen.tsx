import {FlatList, StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isSent, type EditSuggestion} from '../../common/suggestion';
import {useAppSelector} from '../../redux/hooks';
import {selectSuggestions} from '../../redux/suggestionsSlice';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {SectionTitle} from '../../ui/SectionTitle';
import {StackScreen} from '../../ui/StackScreen';
import {usePullToRefresh} from '../../ui/usePullToRefresh';
import {FindFoodButton} from '../resource/FindFoodButton';
import {RefreshBanner} from './list/RefreshBanner';
import {SuggestionCard} from './list/SuggestionCard';
import {useStatusRefresh} from './list/useStatusRefresh';

/** A title followed by its suggestions, or nothing when there are none. */
function buildGroup(title: string, suggestions: EditSuggestion[]) {
  return suggestions.length > 0 ? [title, ...suggestions] : [];
}

export default function MySuggestionsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const suggestions = useAppSelector(selectSuggestions);
  const {hasFailed, refreshStates} = useStatusRefresh(suggestions);
  const pullToRefreshProps = usePullToRefresh(refreshStates);
  const rows = [
    ...buildGroup(
      t('suggestions.list.unsent'),
      suggestions.filter(suggestion => !isSent(suggestion)),
    ),
    ...buildGroup(t('suggestions.list.sent'), suggestions.filter(isSent)),
  ];

  return (
    <StackScreen title={t('suggestions.titles.list')}>
      {rows.length === 0 ? (
        <ScrollContent isCentered>
          <EmptyState
            icon="create-outline"
            title={t('suggestions.list.emptyTitle')}
            message={t('suggestions.list.emptyMessage')}>
            <FindFoodButton />
            <Button
              variant="secondary"
              icon="add-circle-outline"
              label={t('suggestions.titles.add')}
              onPress={() => navigation.navigate('AddResource')}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          {...pullToRefreshProps}
          tabIndex={0}
          data={rows}
          keyExtractor={row => (typeof row === 'string' ? row : row.localId)}
          renderItem={({item}) =>
            typeof item === 'string' ? (
              <SectionTitle title={item} />
            ) : (
              <SuggestionCard suggestion={item} onStaleState={refreshStates} />
            )
          }
          ListHeaderComponent={
            <RefreshBanner hasFailed={hasFailed} onRetry={refreshStates} />
          }
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + spacing.xl},
          ]}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The gap below the list's header, which may be empty, is the top padding.
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
