import {Button} from '../../app/ui/Button';
import type {ScreenProps} from '../routes';
import {CenteredState} from '../ui/CenteredState';

export function NotFoundScreen({navigation}: ScreenProps<'NotFound'>) {
  return (
    <CenteredState
      icon="help-circle-outline"
      title="Page not found"
      message="The back office has no page at this address.">
      <Button
        label="Open the review queue"
        onPress={() => navigation.replace('Review')}
      />
    </CenteredState>
  );
}
