import {useState, type PropsWithChildren} from 'react';
import {Modal} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {LoadingIndicator} from '../../app/ui/LoadingIndicator';
import {sessionQuery} from '../api/queryClient';
import {QueryView} from '../ui/QueryView';
import {LoginScreen} from './LoginScreen';

/** Shows `children` after a login. When the session ends, the login covers them, so that unsaved input survives. */
export function SessionGate({children}: PropsWithChildren) {
  const query = useQuery(sessionQuery);
  const [hadSession, setHadSession] = useState(false);
  if (query.data && !hadSession) {
    setHadSession(true);
  }

  if (!hadSession) {
    return (
      <QueryView
        query={query}
        subject="the back office"
        placeholder={<LoadingIndicator />}>
        {() => <LoginScreen message="For Free Food Finder’s moderators" />}
      </QueryView>
    );
  }
  return (
    <>
      {children}
      {!query.data && (
        <Modal aria-label="Log in again">
          <LoginScreen message="Your login has ended. Log in again to go on where you were." />
        </Modal>
      )}
    </>
  );
}
