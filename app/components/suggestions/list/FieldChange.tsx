import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../../common/resource';
import type {ResourceChanges} from '../../../services/api/apiTypes';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {
  formatFieldLabel,
  formatFieldLines,
} from '../../resourceForm/fieldFormat';
import type {FieldName} from '../../resourceForm/resourceFields';

type Props = {name: FieldName; original: Resource; changes: ResourceChanges};

function joinDifference(lines: string[], otherLines: string[]): string {
  return lines.filter(line => !otherLines.includes(line)).join('; ');
}

/** For a list, it shows only the items that differ. */
export function FieldChange({name, original, changes}: Props) {
  const {t} = useTranslation();
  const field = formatFieldLabel(t, name);
  const oldLines = formatFieldLines(t, name, original);
  const newLines = formatFieldLines(t, name, changes);
  const removedText = joinDifference(oldLines, newLines);
  const addedText = joinDifference(newLines, oldLines);
  if (!removedText) {
    return (
      <AppText>
        {t('suggestions.summary.added', {field, value: addedText})}
      </AppText>
    );
  }
  if (!addedText) {
    return (
      <AppText>
        {t('suggestions.summary.removed', {field, value: removedText})}
      </AppText>
    );
  }
  return (
    <View accessible style={styles.change}>
      <AppText style={styles.part}>
        {field}:{' '}
        <AppText color="textSecondary" style={styles.removed}>
          {removedText}
        </AppText>
      </AppText>
      <AppText style={styles.part}>→ {addedText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  part: {flexShrink: 1},
  removed: {textDecorationLine: 'line-through'},
});
