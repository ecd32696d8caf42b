import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {MAX_RESULT_COUNT} from '../../config/search';
import {useAppSelector} from '../../redux/hooks';
import {selectFilters} from '../../redux/searchSelectors';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Banner} from '../../ui/Banner';
import {Card} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {HandoutButton} from '../handout/HandoutButton';
import {SearchBanner} from '../map/SearchBanner';
import {useSearchResults} from '../map/useSearchResults';
import {ListHeading} from './ListHeading';
import {NextSteps} from './NextSteps';
import {useEmptyResult} from './useEmptyResult';
import {useResultTitle} from './useResultTitle';

export function NearbyHeader() {
  const {t} = useTranslation();
  const {status, resources, withUnknownHours, isTruncated} = useSearchResults();
  const filters = useAppSelector(selectFilters);
  const center = useAppSelector(state => state.search.search?.center);
  const isLocating = useAppSelector(
    state => state.search.pendingRequest?.kind === 'location',
  );
  const resultTitle = useResultTitle();
  const emptyResult = useEmptyResult();

  function renderSummary() {
    if (isLocating && status !== 'offline') {
      return (
        <ListHeading
          title={t('map.locating')}
          subtitle={t('nearby.locatingHint')}
        />
      );
    }
    if (emptyResult && status === 'nothingOpen') {
      // The rows that follow are the answer, so they stay above the fold.
      return <Banner tone="accent" {...emptyResult} />;
    }
    if (emptyResult) {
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
        title={resultTitle ?? t('map.loading')}
        subtitle={
          center && t(`nearby.order.${center.source}`, {label: center.label})
        }
        action={
          resultTitle ? (
            <HandoutButton
              resources={[...resources, ...withUnknownHours]}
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
