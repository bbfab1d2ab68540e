import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { RADIUS } from '../../../context/theme';
import type { RivalId, RivalMood } from '../../../domain/quest/rivals';
import { AnimatedView, type AnimationStyle } from './AnimatedView';
import { EXPRESSIONS } from './artwork/expressions';
import { PORTRAITS } from './artwork/portraits';
import { LIGHT_GRAY, PORTRAIT_VIEW_BOX, type Shape } from './artwork/shapes';

interface RivalPortraitProps {
  rivalId: RivalId;
  mood: RivalMood;
  size: number;
  /** Moves the rival inside the frame. */
  animation?: AnimationStyle;
}

const EYE_DIRECTIONS = [-1, 1];

export const RivalPortrait = memo(function RivalPortrait({
  rivalId,
  mood,
  size,
  animation,
}: RivalPortraitProps): ReactElement {
  const { shapes, eye, mouth } = PORTRAITS[rivalId];
  const expression = EXPRESSIONS[mood];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <AnimatedView animation={animation}>
        <Svg width={size} height={size} viewBox={PORTRAIT_VIEW_BOX}>
          <G strokeLinecap="round" strokeLinejoin="round">
            {renderShapes(shapes)}
            {EYE_DIRECTIONS.map((direction) => (
              <G
                key={direction}
                transform={`translate(${direction * eye.x} ${eye.y}) scale(${direction * eye.scale} ${eye.scale})`}
              >
                {renderShapes(expression.eye)}
              </G>
            ))}
            <G transform={`translate(0 ${mouth.y}) scale(${mouth.scale})`}>
              {renderShapes(expression.mouth)}
            </G>
            {renderShapes(expression.effects)}
          </G>
        </Svg>
      </AnimatedView>
    </View>
  );
});

function renderShapes(shapes: readonly Shape[]): ReactElement[] {
  return shapes.map((shape) => <Path key={shape.d} {...shape} />);
}

const styles = StyleSheet.create({
  frame: { backgroundColor: LIGHT_GRAY, borderRadius: RADIUS.row, overflow: 'hidden' },
});
