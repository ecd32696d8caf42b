import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {useSearchResults} from '../map/useSearchResults';

/** "24 free food sites". Undefined while the count is unknown or 0. */
export function useResultTitle(): string | undefined {
  const {t} = useTranslation();
  const {status, resources} = useSearchResults();
  const count = resources.length;
  if (count === 0 || status === 'loading') {
    return undefined;
  }
  return t(status === 'offline' ? 'nearby.savedCount' : 'nearby.resultCount', {
    count,
  });
}

export function useResultAnnouncement(): void {
  const title = useResultTitle();
  useAnnouncement(useIsFocused() ? title : undefined);
}
