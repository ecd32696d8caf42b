import {useEffect, useEffectEvent} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useDeviceServices} from '../../services/device/useDeviceServices';

/** Consumes the hardware back button while `isActive` and the screen is focused. The last one activated runs. */
export function useBackPress(isActive: boolean, onPress: () => void): void {
  const {subscribeToBackPress} = useDeviceServices();
  const isEnabled = useIsFocused() && isActive;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return subscribeToBackPress?.(() => {
      handlePress();
      return true;
    });
  }, [isEnabled, subscribeToBackPress]);
}
