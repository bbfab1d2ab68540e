import type { AnimationStyle } from './AnimatedView';

/** Lasts almost until the next packet, so that the marker seems to move continuously. */
export const MARKER_TRANSITION: AnimationStyle = {
  transitionProperty: 'transform',
  transitionDuration: '700ms',
  transitionTimingFunction: 'ease-out',
};

/** Moves the rival only downward, which keeps the lower edge of the drawing outside its frame. */
export const PANTING_ANIMATION: AnimationStyle = {
  animationName: {
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: 4 }] },
  },
  animationDuration: '500ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export const SLIDE_IN_ANIMATION: AnimationStyle = {
  animationName: {
    from: { opacity: 0, transform: [{ translateX: 60 }] },
    to: { opacity: 1, transform: [{ translateX: 0 }] },
  },
  animationDuration: '350ms',
  animationTimingFunction: 'ease-out',
};

export const SHAKE_ANIMATION: AnimationStyle = {
  animationName: {
    '0%': { transform: [{ rotate: '0deg' }, { scale: 1 }] },
    '15%': { transform: [{ rotate: '-14deg' }, { scale: 0.8 }] },
    '45%': { transform: [{ rotate: '8deg' }, { scale: 1.04 }] },
    '75%': { transform: [{ rotate: '-4deg' }, { scale: 0.98 }] },
    '100%': { transform: [{ rotate: '0deg' }, { scale: 1 }] },
  },
  animationDuration: '900ms',
};

export const ZOOM_IN_ANIMATION: AnimationStyle = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 0.6 }] },
    '60%': { opacity: 1, transform: [{ scale: 1.08 }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: '450ms',
};

export function createParticleAnimation(angleDeg: number, distance: number): AnimationStyle {
  const rotate = `${angleDeg}deg`;
  return {
    animationName: {
      '0%': { opacity: 1, transform: [{ rotate }, { translateX: 0 }] },
      '70%': { opacity: 1 },
      '100%': { opacity: 0, transform: [{ rotate }, { translateX: distance }] },
    },
    animationDuration: '1100ms',
    animationIterationCount: 2,
    animationTimingFunction: 'ease-out',
  };
}
