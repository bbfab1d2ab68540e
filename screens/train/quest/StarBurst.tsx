import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { AnimatedView } from './AnimatedView';
import { createParticleAnimation } from './animations';

const STAR_COUNT = 21;
const RING_COUNT = 3;

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const ringIndex = index % RING_COUNT;
  return {
    size: 24 - 6 * ringIndex,
    animation: createParticleAnimation((360 * index) / STAR_COUNT, 110 + 80 * ringIndex),
  };
});

/** Stars that fly outward from the centre of the parent view. */
export const StarBurst = memo(function StarBurst({ color }: { color: string }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.origin]}>
      {STARS.map(({ size, animation }, index) => (
        <AnimatedView key={index} animation={animation} style={styles.star}>
          <Icon name="star" size={size} color={color} />
        </AnimatedView>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { alignItems: 'center', justifyContent: 'center' },
  star: { position: 'absolute', opacity: 0 },
});
