import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {BottomSheet} from '../../../ui/BottomSheet';
import {Button} from '../../../ui/Button';
import {MySuggestionsButton} from '../MySuggestionsButton';
import {buildNotice, type NoticeName} from '../notices';

type Props = {name: NoticeName; onClose: () => void};

/** Says why the form was not sent, when no single field is the cause. */
export function NoticeSheet({name, onClose}: Props) {
  const {t} = useTranslation();
  const {title, message} = buildNotice(t, name);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <View style={styles.actions}>
        <Button label={t('suggestions.form.acknowledge')} onPress={onClose} />
        {name === 'rateLimited' && <MySuggestionsButton variant="secondary" />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.xl},
});
