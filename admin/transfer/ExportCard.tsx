import {useMutation} from '@tanstack/react-query';
import {formatISO} from 'date-fns';
import {AppText} from '../../app/ui/AppText';
import {Button} from '../../app/ui/Button';
import {adminApi} from '../api/adminApi';
import type {ExportFormat} from '../api/adminTypes';
import {ErrorBanner} from '../ui/ErrorBanner';
import {TitledCard} from '../ui/TitledCard';

type ExportOption = {format: ExportFormat; label: string; extension: string};

const OPTIONS: ExportOption[] = [
  {format: 'csv', label: 'CSV, for spreadsheets', extension: 'csv'},
  {format: 'json', label: 'JSON, for programs', extension: 'json'},
  {format: 'hsds', label: 'HSDS, for other directories', extension: 'zip'},
];

async function saveExport({format, extension}: ExportOption): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await adminApi.downloadExport(format));
  link.download = `free-food-sites-${formatISO(new Date(), {representation: 'date'})}.${extension}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ExportCard() {
  const {mutate, variables, isPending, error} = useMutation({
    mutationFn: saveExport,
  });
  return (
    <TitledCard title="Export">
      <AppText color="textSecondary">
        Every listing, closed and out-of-season ones included.
      </AppText>
      {OPTIONS.map(option => (
        <Button
          key={option.format}
          variant="secondary"
          icon="download-outline"
          label={option.label}
          isDisabled={isPending}
          isBusy={isPending && variables === option}
          onPress={() => mutate(option)}
        />
      ))}
      <ErrorBanner title="Not downloaded" error={error} />
    </TitledCard>
  );
}
