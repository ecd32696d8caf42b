import type {ComponentProps} from 'react';
import {useLinkProps, type NavigationAction} from '@react-navigation/native';
import {Touchable} from '../../app/ui/Touchable';

type Props = ComponentProps<typeof Touchable> & {
  action: NavigationAction;
  isCurrent?: boolean;
};

/** A real anchor, which can also be copied or opened in a new tab. */
export function ScreenLink({action, isCurrent, ...touchableProps}: Props) {
  const linkProps = useLinkProps({action});
  return (
    <Touchable
      {...touchableProps}
      {...linkProps}
      aria-current={isCurrent ? 'page' : undefined}
    />
  );
}
