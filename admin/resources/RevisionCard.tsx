import {StyleSheet, View} from 'react-native';
import {useMutation} from '@tanstack/react-query';
import {format} from 'date-fns';
import isEqual from 'fast-deep-equal';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Button} from '../../app/ui/Button';
import {Card} from '../../app/ui/Card';
import {showToast} from '../../app/ui/showToast';
import {adminApi} from '../api/adminApi';
import type {Revision, StoredResource} from '../api/adminTypes';
import {refreshDirectory} from '../api/queryClient';
import {ErrorBanner} from '../ui/ErrorBanner';
import {layoutStyles} from '../ui/layoutStyles';
import {ValueComparison} from '../ui/ValueComparison';
import {formatRowLabel, formatRowLines, ROW_NAMES} from './fieldRows';

type Props = {revision: Revision; stored: StoredResource};

function listChangedRows(t: TFunction, {before, after}: Revision) {
  if (!before) {
    return [];
  }
  return ROW_NAMES.map(name => ({
    label: formatRowLabel(t, name),
    beforeLines: formatRowLines(t, name, before),
    afterLines: formatRowLines(t, name, after),
  })).filter(row => !isEqual(row.beforeLines, row.afterLines));
}

export function RevisionCard({revision, stored: {resource, version}}: Props) {
  const {t} = useTranslation();
  const revert = useMutation({
    mutationFn: () =>
      adminApi.revertRevision(resource.id, revision.id, version),
    onSuccess: () =>
      showToast({icon: 'checkmark-circle', message: 'Change reverted'}),
    onSettled: refreshDirectory,
  });
  const author =
    revision.authorKind === 'import'
      ? `an import of ${revision.authorName}`
      : revision.authorName;
  const timeText = format(revision.createdAt, 'PPp');
  return (
    <Card role="article" style={styles.card}>
      <View style={layoutStyles.spacedRow}>
        <View style={layoutStyles.fill}>
          <AppText weight="semiBold">{`${revision.before ? 'Changed' : 'Created'} by ${author}`}</AppText>
          <AppText variant="detail" color="textSecondary">
            {timeText}
          </AppText>
        </View>
        {revision.canRevert && (
          <Button
            variant="neutral"
            icon="arrow-undo-outline"
            label="Revert"
            accessibilityLabel={`Revert the change of ${timeText}`}
            isBusy={revert.isPending}
            onPress={revert.mutate}
          />
        )}
      </View>
      <ErrorBanner title="Not reverted" error={revert.error} />
      {listChangedRows(t, revision).map(({label, beforeLines, afterLines}) => (
        <ValueComparison
          key={label}
          before={{label: `${label} · before`, lines: beforeLines}}
          after={{label: `${label} · after`, lines: afterLines}}
          isHighlighted
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
