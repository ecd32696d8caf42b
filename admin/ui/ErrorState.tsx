import {Button} from '../../app/ui/Button';
import {CenteredState} from './CenteredState';

type Props = {title: string; message: string; onRetry: () => void};

export function ErrorState({title, message, onRetry}: Props) {
  return (
    <CenteredState
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={message}>
      <Button label="Try again" onPress={onRetry} />
    </CenteredState>
  );
}
