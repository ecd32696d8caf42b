import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {FIELD_LIMITS} from '../../app/components/resourceForm/fieldRules';
import {Banner} from '../../app/ui/Banner';
import {Button} from '../../app/ui/Button';
import {adminApi} from '../api/adminApi';
import {DIRECTORY_KEY} from '../api/queryClient';
import {buildOpenAction, type ScreenProps} from '../routes';
import {CenteredState} from '../ui/CenteredState';
import {FilterField} from '../ui/FilterField';
import {Page} from '../ui/Page';
import {PageHeader} from '../ui/PageHeader';
import {QueryView} from '../ui/QueryView';
import {ShortcutButton} from '../ui/ShortcutButton';
import {ResourceList} from './ResourceList';
import {useListFilter} from './useListFilter';

export function ResourcesScreen({navigation}: ScreenProps<'Resources'>) {
  const {text, changeText, debouncedText, page, setPage} = useListFilter();
  const query = useQuery({
    queryKey: [DIRECTORY_KEY, 'search', debouncedText, page],
    queryFn: () => adminApi.searchResources(debouncedText, page),
    placeholderData: keepPreviousData,
  });
  const emptyState = debouncedText ? (
    <CenteredState
      icon="search"
      title="No listing matches"
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <CenteredState
      icon="basket-outline"
      title="No listings yet"
      message="Import a food bank’s list, or add the first site yourself.">
      <Button
        variant="secondary"
        label="Import a file"
        onPress={() => navigation.dispatch(buildOpenAction('Transfer'))}
      />
    </CenteredState>
  );
  return (
    <Page>
      <PageHeader
        title="Listings"
        subtitle={debouncedText ? 'Matches from A to Z' : 'Newest first'}>
        <ShortcutButton
          shortcutKey="n"
          icon="add"
          label="New listing"
          onPress={() => navigation.navigate('CreateResource')}
        />
      </PageHeader>
      <FilterField
        label="Name, city or ZIP code"
        maxLength={FIELD_LIMITS.name}
        value={text}
        onChangeText={changeText}
      />
      {query.data?.isTruncated && (
        <Banner
          tone="neutral"
          icon="funnel-outline"
          title="Too many matches to show them all"
          message="Add a city or a ZIP code."
        />
      )}
      <QueryView query={query} subject="the listings">
        {result => (
          <ResourceList
            result={result}
            page={page}
            onPageChange={setPage}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </Page>
  );
}
