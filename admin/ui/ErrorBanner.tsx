import {HttpStatusCode} from 'axios';
import {getErrorResponse} from '../../app/services/api/apiErrors';
import {Banner} from '../../app/ui/Banner';
import {TextButton} from '../../app/ui/TextButton';
import {describeError} from '../api/errorMessages';

type Props = {
  title: string;
  /** Null renders nothing. */
  error: Error | null;
  hint?: string;
  /** Offered after a 409. */
  onReload?: () => void;
};

export function ErrorBanner({title, error, hint, onReload}: Props) {
  const isConflict =
    getErrorResponse(error)?.status === HttpStatusCode.Conflict;
  return (
    error && (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={`${title}. ${describeError(error)}`}
        message={hint}>
        {isConflict && onReload && (
          <TextButton
            icon="refresh"
            color="danger"
            label="Load the latest version"
            onPress={onReload}
          />
        )}
      </Banner>
    )
  );
}
