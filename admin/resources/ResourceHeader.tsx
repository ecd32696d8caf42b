import {useState} from 'react';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {joinParts} from '../../app/common/textFormat';
import {Banner} from '../../app/ui/Banner';
import {Button} from '../../app/ui/Button';
import {ConfirmSheet} from '../../app/ui/ConfirmSheet';
import {showToast} from '../../app/ui/showToast';
import {adminApi} from '../api/adminApi';
import type {StoredResource} from '../api/adminTypes';
import {refreshDirectory} from '../api/queryClient';
import {buildOpenAction} from '../routes';
import {ErrorBanner} from '../ui/ErrorBanner';
import {layoutStyles} from '../ui/layoutStyles';
import {PageHeader} from '../ui/PageHeader';
import {ShortcutButton} from '../ui/ShortcutButton';

type Props = {stored: StoredResource};

export const CLOSURE_EFFECT =
  'A closed site has no pin, and people who saved it see “Reported closed”.';

const ACTIONS = {
  check: {update: {isChecked: true}, message: 'Marked as checked today'},
  close: {update: {status: 'closed'}, message: 'Site closed'},
  reopen: {update: {status: 'active'}, message: 'Site reopened'},
} as const;

export function ResourceHeader({stored: {resource, version}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingClosure, setIsConfirmingClosure] = useState(false);
  const {
    mutate: runAction,
    isPending,
    error,
  } = useMutation({
    mutationFn: (name: keyof typeof ACTIONS) =>
      adminApi.updateResource(resource.id, {...ACTIONS[name].update, version}),
    onSuccess: (_stored, name) =>
      showToast({icon: 'checkmark-circle', message: ACTIONS[name].message}),
    onSettled: refreshDirectory,
  });
  const isClosed = resource.status === 'closed';

  return (
    <>
      <PageHeader
        resourceType={resource.type}
        title={resource.name}
        subtitle={joinParts([
          t(`vocabulary.types.${resource.type}`),
          resource.source && `From ${resource.source.name}`,
        ])}>
        <View style={layoutStyles.row}>
          <ShortcutButton
            shortcutKey="e"
            label="Edit"
            onPress={() =>
              navigation.dispatch(
                buildOpenAction('EditResource', {resourceId: resource.id}),
              )
            }
          />
          <ShortcutButton
            shortcutKey="c"
            variant="secondary"
            label="Mark as checked"
            isDisabled={isPending}
            onPress={() => runAction('check')}
          />
          <Button
            variant="plain"
            style={layoutStyles.grow}
            label={isClosed ? 'Reopen site' : 'Close site'}
            isDisabled={isPending}
            onPress={() =>
              isClosed ? runAction('reopen') : setIsConfirmingClosure(true)
            }
          />
        </View>
      </PageHeader>
      <ErrorBanner title="Nothing was saved" error={error} />
      {isClosed && (
        <Banner
          tone="danger"
          icon="close-circle-outline"
          title="This site is closed"
          message={CLOSURE_EFFECT}
        />
      )}
      {isConfirmingClosure && (
        <ConfirmSheet
          title="Close this site?"
          message={`${CLOSURE_EFFECT} For a holiday or a break, edit the listing and add the dates instead.`}
          confirmLabel="Close site"
          onConfirm={() => {
            setIsConfirmingClosure(false);
            runAction('close');
          }}
          onCancel={() => setIsConfirmingClosure(false)}
        />
      )}
    </>
  );
}
