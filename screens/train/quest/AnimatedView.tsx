import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

export type AnimationStyle = CSSStyle<ViewStyle>;

interface AnimatedViewProps {
  /** A CSS animation or transition, which runs on the UI thread without a React commit. */
  animation?: AnimationStyle;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** With reduced motion, only `style` applies, so it must describe the end of the animation. */
export function AnimatedView({ animation, style, children }: AnimatedViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
