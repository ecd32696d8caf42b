import {useEffect} from 'react';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {Resource} from '../../app/common/resource';
import {ResourceFormSections} from '../../app/components/resourceForm/ResourceFormSections';
import {DiscardPrompt} from '../../app/components/suggestions/form/DiscardPrompt';
import {getErrorResponse} from '../../app/services/api/apiErrors';
import {Button} from '../../app/ui/Button';
import {showToast} from '../../app/ui/showToast';
import type {ResourceEdit, StoredResource} from '../api/adminTypes';
import {refreshDirectory} from '../api/queryClient';
import {PinCard} from '../pin/PinCard';
import {Columns} from '../ui/Columns';
import {ErrorBanner} from '../ui/ErrorBanner';
import {FormPage} from '../ui/FormPage';
import {PageHeader} from '../ui/PageHeader';
import {ShortcutButton} from '../ui/ShortcutButton';
import {SUBMIT_KEY} from '../ui/useShortcut';
import {DuplicateWarning} from './DuplicateWarning';
import {useResourceDraft} from './useResourceDraft';
import {VerificationCheckbox} from './VerificationCheckbox';

type Props = {
  /** Undefined for a new resource. */
  current?: Resource;
  initialEdit?: ResourceEdit;
  saveEdit: (edit: ResourceEdit) => Promise<StoredResource>;
  /** After a conflict, receives the edit to apply to the latest version. */
  onReload?: (edit: ResourceEdit) => void;
};

function buildExitAction(resource: Resource | undefined) {
  return resource
    ? StackActions.popTo('Resource', {resourceId: resource.id})
    : StackActions.popTo('Resources');
}

export function ResourceEditor({
  current,
  initialEdit,
  saveEdit,
  onReload,
}: Props) {
  const navigation = useNavigation();
  const draft = useResourceDraft(current, initialEdit);
  const {
    mutate,
    data: saved,
    error,
    isPending,
  } = useMutation({
    mutationFn: saveEdit,
    onSuccess() {
      showToast({icon: 'checkmark-circle', message: 'Listing saved'});
      return refreshDirectory();
    },
    onError: saveError =>
      draft.form.showServerErrors(
        getErrorResponse(saveError)?.data.fieldErrors,
      ),
  });

  // The screen can close only after the render that disables the discard prompt.
  useEffect(() => {
    if (saved) {
      navigation.dispatch(buildExitAction(saved.resource));
    }
  }, [navigation, saved]);

  return (
    <FormPage
      notice={
        <ErrorBanner
          title="Nothing was saved"
          error={error}
          onReload={onReload && (() => draft.submitEdit(onReload))}
        />
      }
      actions={
        <>
          <ShortcutButton
            shortcutKey={SUBMIT_KEY}
            label="Save"
            isBusy={isPending}
            onPress={() => draft.submitEdit(mutate)}
          />
          <Button
            variant="neutral"
            label="Cancel"
            onPress={() => navigation.dispatch(buildExitAction(current))}
          />
        </>
      }>
      <PageHeader
        resourceType={draft.resourceType}
        title={current ? `Edit ${current.name}` : 'New listing'}
        subtitle="People see it as soon as you save."
      />
      <Columns
        side={
          <>
            {draft.newSite && <DuplicateWarning site={draft.newSite} />}
            <PinCard
              draft={draft.pinDraft}
              current={current}
              resourceType={draft.resourceType}
            />
            <VerificationCheckbox
              isChecked={draft.isChecked}
              onChange={draft.setIsChecked}
            />
          </>
        }>
        <ResourceFormSections form={draft.form} />
      </Columns>
      <DiscardPrompt isEnabled={draft.isDirty && !saved} />
    </FormPage>
  );
}
