import {useEffect, useState} from 'react';
import {Animated, Easing, type ViewProps} from 'react-native';
import {useIsMotionReduced} from './useIsMotionReduced';

const INITIAL_OFFSET = 48;
const DURATION_MS = 180;

/** Rises into position when it mounts, unless the user has reduced motion. */
export function SlideInView({style, ...viewProps}: ViewProps) {
  const [translateY] = useState(() => new Animated.Value(INITIAL_OFFSET));
  const duration = useIsMotionReduced() ? 0 : DURATION_MS;
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, translateY]);
  return (
    <Animated.View
      {...viewProps}
      style={[style, {transform: [{translateY}]}]}
    />
  );
}
