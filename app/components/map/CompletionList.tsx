import {ScrollView, useWindowDimensions} from 'react-native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';
import {COMPLETION_DELAY_MS} from '../../config/search';
import type {GeocodeResult} from '../../services/api/apiTypes';
import {useApiClient} from '../../services/api/useApiClient';
import {spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {ListRow} from '../../ui/ListRow';
import {useAnnouncement} from '../../ui/useAnnouncement';

type Props = {text: string; onSelect: (completion: GeocodeResult) => void};

/** The keyboard covers the lower part of the window without resizing it. */
const MAX_HEIGHT_FRACTION = 0.42;

export function CompletionList({text, onSelect}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const api = useApiClient();
  const [debouncedText] = useDebounce(text, COMPLETION_DELAY_MS);
  const {data: completions = []} = useQuery({
    queryKey: ['completions', debouncedText],
    queryFn: ({signal}) => api.getCompletions(debouncedText, signal),
    placeholderData: keepPreviousData,
    // The cache must not become a history of what was typed.
    gcTime: 0,
  });
  const count = completions.length;
  useAnnouncement(
    count > 0 ? t('map.search.completionCount', {count}) : undefined,
  );

  if (count === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={[styles.list, {maxHeight}]}
      contentContainerStyle={styles.content}>
      {completions.map(completion => (
        <ListRow
          key={completion.label}
          icon="location-outline"
          label={completion.label}
          accessory={null}
          onPress={() => onSelect(completion)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  list: {flexGrow: 0, borderTopWidth: 1, borderTopColor: colors.outline},
  content: {paddingHorizontal: spacing.md},
}));
