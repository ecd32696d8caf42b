import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import {Banner} from '../../ui/Banner';
import {FloatingPanel} from './FloatingPanel';
import {LocationBanner} from './LocationBanner';
import {OfflineSearchBanner} from './OfflineSearchBanner';
import {useSearchResults} from './useSearchResults';

type Props = {isFloating?: boolean};

const NOTICE_STYLES = {
  notFound: {tone: 'danger', icon: 'alert-circle-outline'},
  approximate: {tone: 'accent', icon: 'information-circle-outline'},
  state: {tone: 'accent', icon: 'information-circle-outline'},
} as const;

/** At most one banner: the offline one, or else the notice of the last search. */
export function SearchBanner({isFloating}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status} = useSearchResults();
  const notice = useAppSelector(state => state.search.notice);
  const dismissNotice = () => dispatch(searchActions.noticeDismissed());

  function renderBanner() {
    if (status === 'offline' || notice?.kind === 'geocodeFailed') {
      return <OfflineSearchBanner offersHelplines={isFloating} />;
    }
    if (notice?.kind === 'location') {
      return (
        <LocationBanner failure={notice.failure} onDismiss={dismissNotice} />
      );
    }
    return (
      notice && (
        <Banner
          {...NOTICE_STYLES[notice.kind]}
          title={t(`map.notices.${notice.kind}.title`, {label: notice.label})}
          message={t(`map.notices.${notice.kind}.message`, {
            label: notice.label,
          })}
          onDismiss={dismissNotice}
        />
      )
    );
  }

  const banner = renderBanner();
  return banner && isFloating ? (
    <FloatingPanel>{banner}</FloatingPanel>
  ) : (
    banner
  );
}
