import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. Open while it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <View style={styles.actions}>
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button
          variant="neutral"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.xl},
});
