import { useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGERED_ROWS = 10;

/** Fades the first rows of a list in, one after another, unless motion is reduced. */
export function FadeIn({ index, children }) {
  const [place] = useState(index);
  const opacity = useSharedValue(useReducedMotion() || place >= STAGGERED_ROWS ? 1 : 0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (opacity.get() < 1) opacity.set(withDelay(place * 25, withTiming(1, { duration: 180 })));
  }, [opacity, place]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
