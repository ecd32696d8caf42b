import {StyleSheet, View} from 'react-native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import {useDebounce} from 'use-debounce';
import {formatAddress} from '../../app/common/resourceFormat';
import {joinParts} from '../../app/common/textFormat';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Banner} from '../../app/ui/Banner';
import {adminApi, TYPING_DEBOUNCE_MS} from '../api/adminApi';
import type {DuplicateQuery} from '../api/adminTypes';
import {buildOpenAction} from '../routes';
import {ErrorBanner} from '../ui/ErrorBanner';
import {ScreenLink} from '../ui/ScreenLink';

type Props = {site: DuplicateQuery};

/** Renders nothing when no listing resembles the new `site`. */
export function DuplicateWarning({site}: Props) {
  const [debouncedSite] = useDebounce(site, TYPING_DEBOUNCE_MS, {
    equalityFn: isEqual,
  });
  const {data: duplicates = [], error} = useQuery({
    queryKey: ['duplicates', debouncedSite],
    queryFn: () => adminApi.findDuplicates(debouncedSite),
    placeholderData: keepPreviousData,
  });
  if (duplicates.length === 0) {
    return <ErrorBanner title="Not checked for duplicates" error={error} />;
  }
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title="This site may already be listed">
      <View style={styles.list}>
        {duplicates.map(({id, name, address, status}) => (
          <ScreenLink
            key={id}
            action={buildOpenAction('Resource', {resourceId: id})}
            style={styles.link}>
            <AppText weight="bold" color="warning" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="detail" color="warning">
              {joinParts([
                formatAddress(address),
                status === 'closed' && 'Closed',
              ])}
            </AppText>
          </ScreenLink>
        ))}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  link: {paddingVertical: spacing.xs},
  name: {textDecorationLine: 'underline'},
});
