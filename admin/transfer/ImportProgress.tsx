import {StyleSheet, View} from 'react-native';
import {joinParts} from '../../app/common/textFormat';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {LoadingIndicator} from '../../app/ui/LoadingIndicator';
import type {ImportJob} from '../api/adminTypes';
import {formatCount} from '../format';
import {ErrorBanner} from '../ui/ErrorBanner';
import {TitledCard} from '../ui/TitledCard';

type Props = {job: ImportJob; error: Error | null};

export function ImportProgress({
  job: {state, fileName, processedRowCount},
  error,
}: Props) {
  return (
    <TitledCard
      title={`${state === 'checking' ? 'Checking' : 'Importing'} ${fileName}`}>
      <View style={styles.indicator}>
        <LoadingIndicator />
      </View>
      <AppText color="textSecondary" isCentered>
        {joinParts(
          [
            processedRowCount > 0 &&
              `${formatCount(processedRowCount, 'row')} so far.`,
            'You can leave this page and come back.',
          ],
          ' ',
        )}
      </AppText>
      <ErrorBanner title="No progress report" error={error} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  indicator: {padding: spacing.xl},
});
