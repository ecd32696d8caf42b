import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../../common/resource';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {ResourceTypeTile} from '../../../ui/ResourceTypeTile';

type Props = {resource?: Resource};

export function FormHeader({resource}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <ResourceTypeTile type={resource?.type ?? 'pantry'} size={44} />
      <View style={styles.text}>
        <AppText variant="subheading">
          {resource?.name ?? t('suggestions.form.addTitle')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t(
            resource ? 'suggestions.form.editHint' : 'suggestions.form.addHint',
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1, alignSelf: 'center'},
});
