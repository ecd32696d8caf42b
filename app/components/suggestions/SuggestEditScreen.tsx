import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../ui/StackScreen';
import {ResourceFallback} from '../resource/ResourceFallback';
import {useResource} from '../resource/useResource';
import {SuggestionForm} from './form/SuggestionForm';

type Props = StaticScreenProps<{resourceId: string}>;

export default function SuggestEditScreen({route}: Props) {
  const {t} = useTranslation();
  const result = useResource(route.params.resourceId);
  return (
    <StackScreen title={t('suggestions.titles.edit')}>
      {result.resource ? (
        <SuggestionForm key={result.resource.id} resource={result.resource} />
      ) : (
        <ResourceFallback result={result} />
      )}
    </StackScreen>
  );
}
