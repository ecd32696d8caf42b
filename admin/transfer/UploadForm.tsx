import {StyleSheet, View} from 'react-native';
import {useMutation} from '@tanstack/react-query';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RESOURCE_TYPES} from '../../app/components/resourceForm/formSchema';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {spacing} from '../../app/styles/tokens';
import {Banner} from '../../app/ui/Banner';
import {Button} from '../../app/ui/Button';
import {FieldLabel} from '../../app/ui/FieldLabel';
import {adminApi} from '../api/adminApi';
import type {ImportJob} from '../api/adminTypes';
import {ChipGroup} from '../ui/ChipGroup';
import {ControlledTextField} from '../ui/ControlledTextField';
import {ErrorBanner} from '../ui/ErrorBanner';
import {TitledCard} from '../ui/TitledCard';
import {FileField} from './FileField';
import {formatImportMessage} from './importNotices';
import {refreshImport} from './importQuery';
import type {UploadFormState, UploadValues} from './useUploadForm';

type Props = {form: UploadFormState; failedJob?: ImportJob};

const DATE_LABEL = 'Date of the list, for rows without their own';
const TYPE_LABEL = 'Type, for rows that show none';

function uploadFile(values: UploadValues): Promise<ImportJob> {
  const {file, sourceName, sourceUrl, verifiedDate, defaultType} = values;
  return adminApi.uploadImport(file, {
    sourceName,
    sourceUrl: sourceUrl || undefined,
    verifiedDate: verifiedDate || undefined,
    // The importer then also uses "other", and reports each such row.
    defaultType: defaultType === 'other' ? undefined : defaultType,
  });
}

export function UploadForm({form: {control, handleSubmit}, failedJob}: Props) {
  const {t} = useTranslation();
  const {DateInput} = useDeviceServices();
  const {field: dateField} = useController({control, name: 'verifiedDate'});
  const {field: typeField} = useController({control, name: 'defaultType'});
  const upload = useMutation({
    mutationFn: uploadFile,
    onSettled: refreshImport,
  });
  return (
    <TitledCard title="Import a list">
      {failedJob?.errorMessage ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={`Nothing was imported from ${failedJob.fileName}`}
          message={formatImportMessage(failedJob.errorMessage)}
        />
      ) : null}
      <FileField control={control} />
      <ControlledTextField
        control={control}
        name="sourceName"
        label="Source name"
        hint="Shown as credit. Use the same name for a newer list: it replaces the earlier one."
      />
      <ControlledTextField
        control={control}
        name="sourceUrl"
        label="Source website (optional)"
        inputMode="url"
        autoCapitalize="none"
      />
      <View style={styles.field}>
        <FieldLabel label={DATE_LABEL} />
        <DateInput
          accessibilityLabel={DATE_LABEL}
          value={dateField.value}
          onChange={dateField.onChange}
        />
      </View>
      <View>
        <FieldLabel label={TYPE_LABEL} />
        <ChipGroup
          accessibilityLabel={TYPE_LABEL}
          options={RESOURCE_TYPES.map(type => ({
            value: type,
            label: t(`vocabulary.types.${type}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </View>
      <ErrorBanner
        title="Not uploaded"
        hint="If you have edited the file, choose it again."
        error={upload.error}
      />
      <Button
        label="Check the file"
        isBusy={upload.isPending}
        onPress={handleSubmit(values => upload.mutate(values))}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
