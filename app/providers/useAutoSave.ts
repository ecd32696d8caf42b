import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {persistState, selectPersistedRecords} from '../redux/persistence';
import {showToast} from '../ui/showToast';

/** Writes each change to the storage, and tells the user when that fails. */
export function useAutoSave(isEnabled: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectPersistedRecords, shallowEqual);

  const saveRecords = useEffectEvent(async () => {
    if (!(await dispatch(persistState()))) {
      showToast({message: t('common.storageError'), icon: 'alert-circle'});
    }
  });

  useEffect(() => {
    if (isEnabled) {
      saveRecords();
    }
  }, [isEnabled, records]);
}
