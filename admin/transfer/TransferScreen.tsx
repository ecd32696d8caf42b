import {useEffect} from 'react';
import {useQuery} from '@tanstack/react-query';
import {refreshDirectory} from '../api/queryClient';
import {Columns} from '../ui/Columns';
import {Page} from '../ui/Page';
import {PageHeader} from '../ui/PageHeader';
import {QueryView} from '../ui/QueryView';
import {ExportCard} from './ExportCard';
import {ImportProgress} from './ImportProgress';
import {importQuery, isJobRunning} from './importQuery';
import {ImportResult} from './ImportResult';
import {UploadForm} from './UploadForm';
import {useUploadForm} from './useUploadForm';

export function TransferScreen() {
  const query = useQuery(importQuery);
  // Held here, so that the file and its settings are still there after a refused or discarded upload.
  const uploadForm = useUploadForm();
  const isImported = query.data?.job?.state === 'imported';
  const {reset: resetForm} = uploadForm;

  useEffect(() => {
    if (isImported) {
      resetForm();
      refreshDirectory();
    }
  }, [isImported, resetForm]);

  return (
    <Page>
      <PageHeader
        title="Import and export"
        subtitle="Load a food bank’s list, or download the directory."
      />
      <Columns side={<ExportCard />}>
        <QueryView query={query} subject="your import">
          {({job}) => {
            if (job?.summary) {
              return (
                <ImportResult key={job.id} job={job} summary={job.summary} />
              );
            }
            return job && isJobRunning(job) ? (
              <ImportProgress job={job} error={query.error} />
            ) : (
              <UploadForm form={uploadForm} failedJob={job} />
            );
          }}
        </QueryView>
      </Columns>
    </Page>
  );
}
