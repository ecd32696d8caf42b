import {useState} from 'react';
import {View} from 'react-native';
import {useMutation} from '@tanstack/react-query';
import {Banner} from '../../app/ui/Banner';
import {Button} from '../../app/ui/Button';
import {adminApi} from '../api/adminApi';
import type {ImportSummary} from '../api/adminTypes';
import {formatCount} from '../format';
import {CheckboxRow} from '../ui/CheckboxRow';
import {ErrorBanner} from '../ui/ErrorBanner';
import {layoutStyles} from '../ui/layoutStyles';
import {refreshImport} from './importQuery';

type Props = {jobId: string; summary: ImportSummary};

export function ImportActions({
  jobId,
  summary: {isDryRun, requiresClosureConfirmation, closedCount},
}: Props) {
  const [confirmsClosures, setConfirmsClosures] = useState(false);
  const confirmation = useMutation({
    mutationFn: () => adminApi.confirmImport(jobId, confirmsClosures),
    onSettled: refreshImport,
  });
  const deletion = useMutation({
    mutationFn: () => adminApi.deleteImport(jobId),
    onSettled: refreshImport,
  });
  return (
    <>
      {isDryRun && requiresClosureConfirmation && (
        <>
          <Banner
            tone="danger"
            icon="warning-outline"
            title="This file closes a large share of its source"
            message="Sites that are missing from it leave the map. Make sure that it is the whole list."
          />
          <CheckboxRow
            label={`Close ${formatCount(closedCount, 'site')}`}
            isChecked={confirmsClosures}
            onChange={setConfirmsClosures}
          />
        </>
      )}
      <ErrorBanner
        title="That didn’t work"
        error={confirmation.error ?? deletion.error}
      />
      <View style={layoutStyles.row}>
        {isDryRun && (
          <Button
            label="Import the list"
            isBusy={confirmation.isPending}
            isDisabled={requiresClosureConfirmation && !confirmsClosures}
            onPress={confirmation.mutate}
          />
        )}
        <Button
          variant="neutral"
          label={isDryRun ? 'Discard' : 'Import another list'}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      </View>
    </>
  );
}
