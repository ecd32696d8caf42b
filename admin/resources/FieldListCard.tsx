import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  formatFieldLabel,
  formatFieldLines,
} from '../../app/components/resourceForm/fieldFormat';
import {
  FIELD_NAMES,
  type ResourceFields,
} from '../../app/components/resourceForm/resourceFields';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {layoutStyles} from '../ui/layoutStyles';
import {TitledCard} from '../ui/TitledCard';

type Props = {title: string; fields: ResourceFields};

/** Every field of the resource form that has a value. */
export function FieldListCard({title, fields}: Props) {
  const {t} = useTranslation();
  const rows = FIELD_NAMES.map(name => ({
    name,
    text: formatFieldLines(t, name, fields).join('\n'),
  })).filter(row => row.text);
  return (
    <TitledCard title={title}>
      {rows.map(({name, text}) => (
        <View key={name} style={styles.row}>
          <AppText color="textSecondary" style={styles.label}>
            {formatFieldLabel(t, name)}
          </AppText>
          <AppText style={layoutStyles.fill}>{text}</AppText>
        </View>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {width: '30%'},
});
