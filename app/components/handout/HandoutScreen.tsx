import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedResources} from '../../redux/savedSlice';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {StackScreen} from '../../ui/StackScreen';
import {FindFoodButton} from '../resource/FindFoodButton';
import {HandoutEditor} from './HandoutEditor';

export default function HandoutScreen() {
  const {t} = useTranslation();
  const source = useAppSelector(state => state.handout);
  const savedResources = useAppSelector(selectSavedResources);
  const resources =
    source.resources ?? savedResources.map(({snapshot}) => snapshot);
  const candidates = resources.filter(({status}) => status === 'active');
  return (
    <StackScreen title={t('handout.title')}>
      {candidates.length > 0 ? (
        <HandoutEditor candidates={candidates} scope={source.scope} />
      ) : (
        <ScrollContent isCentered>
          <EmptyState
            icon="document-text-outline"
            title={t('handout.empty.title')}
            message={t('handout.empty.message')}>
            <FindFoodButton />
          </EmptyState>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
