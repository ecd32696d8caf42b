import {useEffect} from 'react';
import {useAppDispatch} from '../../redux/hooks';
import {editingEnded, editingStarted} from '../../redux/suggestionsSlice';

/** Keeps a draft out of the send queue while the caller is mounted. */
export function useEditingLock(localId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(editingStarted(localId));
    return () => {
      dispatch(editingEnded(localId));
    };
  }, [dispatch, localId]);
}
