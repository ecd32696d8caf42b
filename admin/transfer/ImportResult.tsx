import {AppText} from '../../app/ui/AppText';
import {Banner} from '../../app/ui/Banner';
import type {ImportJob, ImportSummary} from '../api/adminTypes';
import {formatCount} from '../format';
import {TitledCard} from '../ui/TitledCard';
import {ImportActions} from './ImportActions';
import {ImportCounts} from './ImportCounts';
import {ImportDetails} from './ImportDetails';

type Props = {job: ImportJob; summary: ImportSummary};

export function ImportResult({job, summary}: Props) {
  return (
    <>
      <TitledCard title={`${job.fileName} from ${job.sourceName}`}>
        {summary.isDryRun ? (
          <Banner
            tone="accent"
            icon="eye-outline"
            title="Nothing is imported yet"
            message="This is what the import would do."
          />
        ) : (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            title="The list is imported"
            message="Searches show it now."
          />
        )}
        <ImportCounts summary={summary} />
        <AppText color="textSecondary">
          {`The file has ${formatCount(summary.rowCount, 'row')}. Hours were understood for ${formatCount(summary.structuredHoursCount, 'site')}.`}
        </AppText>
        {summary.isPartial && (
          <Banner
            tone="warning"
            icon="warning-outline"
            title="This file says that it is incomplete"
            message="Sites that are missing from it stay listed."
          />
        )}
        <ImportActions jobId={job.id} summary={summary} />
      </TitledCard>
      <ImportDetails summary={summary} />
    </>
  );
}
