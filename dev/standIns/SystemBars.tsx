import {useSyncExternalStore} from 'react';
import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {Clock} from '../../app/services/device/deviceServices';
import {DEVICES} from '../switches';
import {getSwitches, subscribeToSwitches} from './switchStore';
import './systemBars.css';

const timeFormat = new Intl.DateTimeFormat('en-US', {
  timeStyle: 'short',
  timeZone: 'America/New_York',
});

type Props = {clock: Clock};

/** Draws the status bar and the home indicator, and sets the safe-area insets that they occupy. */
export function SystemBars({clock}: Props) {
  const {device} = useSyncExternalStore(subscribeToSwitches, getSwitches);
  const time = useSyncExternalStore(clock.subscribe, () =>
    timeFormat.format(clock.getTime()),
  );
  const {topInset, bottomInset} = DEVICES[device];
  return (
    <div aria-hidden>
      <style>{`:root {--top-inset: ${topInset}px; --bottom-inset: ${bottomInset}px}`}</style>
      <div className="status-bar" data-time={time.replace(/\s[AP]M/, '')}>
        {(['cellular', 'wifi', 'battery-full'] as const).map(name => (
          <Ionicons key={name} name={name} size={17} color="currentColor" />
        ))}
      </div>
      {bottomInset > 0 && <div className="home-indicator" />}
    </div>
  );
}
