import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useAppStore} from '../redux/hooks';
import {applyStorageEntry, loadStoredState} from '../redux/persistence';
import {selectLanguage} from '../redux/settingsSlice';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {useAutoSave} from './useAutoSave';

/** Renders its children once the stored state is loaded, then keeps the store and the storage equal. */
export function PersistenceGate({children}: PropsWithChildren) {
  const store = useAppStore();
  const language = useAppSelector(selectLanguage);
  const {storage, setDocumentLanguage} = useDeviceServices();
  const {i18n} = useTranslation();
  const {showBoundary} = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store
      .dispatch(loadStoredState())
      .then(() => setIsLoaded(true), showBoundary);
    return storage.subscribe?.((key, text) =>
      store.dispatch(applyStorageEntry(key, text)),
    );
  }, [showBoundary, storage, store]);

  useLayoutEffect(() => {
    setDocumentLanguage?.(language);
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language, setDocumentLanguage]);

  useAutoSave(isLoaded);

  return isLoaded ? children : null;
}
