import {useEffect} from 'react';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../ui/StackScreen';
import {ResourceDetail} from './ResourceDetail';
import {ResourceFallback} from './ResourceFallback';
import {useResource} from './useResource';

type Props = StaticScreenProps<{resourceId: string}>;

export function ResourceDetailScreen({route}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useResource(route.params.resourceId);
  const {resource, isNotFound, isOffline} = result;
  const title = resource?.name ?? t('resource.title');

  useEffect(() => navigation.setOptions({title}), [navigation, title]);

  if (!resource) {
    return (
      <StackScreen title={title}>
        <ResourceFallback result={result} />
      </StackScreen>
    );
  }
  return (
    <ResourceDetail
      key={resource.id}
      resource={resource}
      isUnlisted={isNotFound}
      isOffline={isOffline}
    />
  );
}
