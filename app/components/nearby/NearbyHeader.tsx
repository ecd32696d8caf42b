import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {MAX_RESULT_COUNT} from '../../config/search';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {HandoutButton} from '../handout/HandoutButton';
import {SearchBanner} from '../map/SearchBanner';
import {useSearchResults} from '../map/useSearchResults';
import {ListHeading} from './ListHeading';
import {NextSteps} from './NextSteps';
import {useEmptyResult} from './useEmptyResult';
import {useResultTitle} from './useResultTitle';

export function NearbyHeader() {
  const {t} = useTranslation();
  const {status, resources, openingNext, withUnknownHours, isTruncated} =
    useSearchResults();
  const filters = useAppSelector(selectFilters);
  const center = useAppSelector(state => state.search.search?.center);
  const isLocating = useAppSelector(
    state => state.search.pendingRequest?.kind === 'location',
  );
  const resultTitle = useResultTitle();
  const emptyResult = useEmptyResult();
  // Its rows are the answer, so this state gets a heading in place of a card that would push them out of view.
  const nothingOpenTitle =
    status === 'nothingOpen' ? emptyResult?.title : undefined;
  const title = resultTitle ?? nothingOpenTitle;
  useAnnouncement(nothingOpenTitle);

  function renderSummary() {
    if (isLocating && status !== 'offline') {
      return (
        <ListHeading
          title={t('map.locating')}
          subtitle={t('nearby.locatingHint')}
        />
      );
    }
    if (emptyResult && !nothingOpenTitle) {
      return (
        <Card>
          <EmptyState {...emptyResult}>
            <NextSteps />
          </EmptyState>
        </Card>
      );
    }
    return (
      <ListHeading
        title={title ?? t('map.loading')}
        subtitle={
          center && !nothingOpenTitle
            ? t(`nearby.order.${center.source}`, {label: center.label})
            : undefined
        }
        action={
          title ? (
            <HandoutButton
              resources={[...resources, ...openingNext, ...withUnknownHours]}
              scope={filters}
            />
          ) : null
        }
      />
    );
  }

  return (
    <View style={styles.header}>
      <SearchBanner />
      {renderSummary()}
      {isTruncated && (
        <AppText variant="detail" color="textSecondary">
          {t('nearby.truncated', {count: MAX_RESULT_COUNT})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
});
