import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ScrollContent} from '../../ui/ScrollContent';
import {SkeletonList} from '../../ui/SkeletonList';
import {HelplineButtons} from '../help/HelplineButtons';
import {FindFoodButton} from './FindFoodButton';
import type {ResourceResult} from './useResource';

type Props = {result: ResourceResult};

/** A screen's content while `useResource` has no resource: loading, not found or offline. */
export function ResourceFallback({
  result: {isNotFound, isOffline, refetch},
}: Props) {
  const {t} = useTranslation();
  if (isNotFound) {
    return (
      <ScrollContent isCentered>
        <EmptyState
          icon="help-circle-outline"
          title={t('resource.notFound.title')}
          message={t('resource.notFound.message')}>
          <FindFoodButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (isOffline) {
    return (
      <ScrollContent isCentered>
        <EmptyState
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offline')}
          message={t('resource.unavailableMessage')}>
          <Button label={t('common.retry')} onPress={refetch} />
          <HelplineButtons />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <SkeletonList />
    </ScrollContent>
  );
}
