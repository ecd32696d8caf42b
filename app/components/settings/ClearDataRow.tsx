import {useState} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import {clearStoredState} from '../../redux/persistence';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {ListRow} from '../../ui/ListRow';
import {showToast} from '../../ui/showToast';

export function ClearDataRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearAllData() {
    setIsConfirming(false);
    // Also aborts the queries in flight.
    queryClient.clear();
    const isCleared = await dispatch(clearStoredState());
    showToast(
      isCleared
        ? {message: t('settings.clearData.done')}
        : {message: t('settings.clearData.failed'), icon: 'alert-circle'},
    );
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        color="danger"
        label={t('settings.clearData.label')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clearData.title')}
          message={t('settings.clearData.message')}
          confirmLabel={t('settings.clearData.confirm')}
          onConfirm={clearAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
