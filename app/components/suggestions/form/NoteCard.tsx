import type {Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {TextField} from '../../../ui/TextField';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {FIELD_LIMITS} from '../../resourceForm/fieldRules';

type Props = {
  note: string;
  onChange: (note: string) => void;
  ref: Ref<TextInput>;
};

/** The input has no `maxLength`, which would cut pasted text without a word. */
export function NoteCard({note, onChange, ref}: Props) {
  const {t} = useTranslation();
  const limit = FIELD_LIMITS.note;
  const errorMessage =
    note.length > limit ? t('resourceForm.tooLong', {limit}) : undefined;
  useAnnouncement(errorMessage);
  return (
    <Card>
      <TextField
        ref={ref}
        multiline
        label={t('suggestions.form.note')}
        placeholder={t('suggestions.form.notePlaceholder')}
        errorMessage={errorMessage}
        value={note}
        onChangeText={onChange}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('suggestions.form.noteHint')}
        </AppText>
        <AppText
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}>
          {t('suggestions.form.noteCounter', {length: note.length, limit})}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  hint: {flexShrink: 1},
});
