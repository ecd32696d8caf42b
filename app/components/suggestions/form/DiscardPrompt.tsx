import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeviceServices} from '../../../services/device/useDeviceServices';
import {ConfirmSheet} from '../../../ui/ConfirmSheet';

type Props = {isEnabled: boolean};

/** Asks before the screen or the browser tab closes. */
export function DiscardPrompt({isEnabled}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirmBeforeUnload} = useDeviceServices();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(
    () => (isEnabled ? confirmBeforeUnload?.() : undefined),
    [confirmBeforeUnload, isEnabled],
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('suggestions.discard.title')}
      message={t('suggestions.discard.message')}
      confirmLabel={t('suggestions.discard.confirm')}
      cancelLabel={t('suggestions.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
