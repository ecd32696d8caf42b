import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {searchActions} from '../../redux/searchSlice';
import {Button} from '../../ui/Button';
import {HelplineButtons} from '../help/HelplineButtons';
import {useSearchResults} from '../map/useSearchResults';
import {WiderSearchActions} from './WiderSearchActions';

/** What the user can do when the results are missing or not enough. */
export function NextSteps() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status} = useSearchResults();
  const region = useAppSelector(state => state.search.search?.region);

  switch (status) {
    case 'found':
    case 'noResults':
    case 'noMatches':
    case 'nothingOpen':
      return <WiderSearchActions status={status} />;
    case 'offline':
      return <HelplineButtons isPrimary />;
    case 'zoomedOut':
      return (
        region && (
          <Button
            variant="secondary"
            label={t('nearby.returnToResults')}
            // A copy, because the map moves only when the region's identity changes.
            onPress={() => dispatch(searchActions.cameraMoved({...region}))}
          />
        )
      );
    default:
      return null;
  }
}
