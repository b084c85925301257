import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '../hooks/useColors';

const HOLE_RATIO = 0.72;
const GAP_WIDTH = 2;
const ENTRY_DURATION_MS = 500;

export interface RingSegment {
  amount: number;
  colorValue: string;
  onPress(): void;
}

interface CategoryRingProps {
  /** Segments without a positive amount are not drawn. */
  segments: readonly RingSegment[];
  size: number;
  /** The label in the centre. */
  children: ReactNode;
}

/** Screen readers skip the ring: the rows beside it have the same figures and actions. */
export function CategoryRing({ segments, size, children }: CategoryRingProps) {
  const colors = useColors();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: ENTRY_DURATION_MS })), [progress]);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    // The growth is small, so a segment is already under a finger that taps during the animation.
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  const slices = segments
    .filter(({ amount }) => amount > 0)
    .map(({ amount, colorValue, onPress }) => ({ value: amount, color: colorValue, onPress }));
  const holeSize = size * HOLE_RATIO;
  return (
    <View
      testID="category-ring"
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Animated.View aria-hidden style={entryStyle}>
        <PieChart
          donut
          data={slices.length > 0 ? slices : [{ value: 1, color: colors.track }]}
          radius={size / 2}
          innerRadius={holeSize / 2}
          innerCircleColor={colors.surface}
          strokeWidth={GAP_WIDTH}
          strokeColor={colors.surface}
        />
      </Animated.View>
      <View pointerEvents="none" className="absolute items-center px-2" style={{ width: holeSize }}>
        {children}
      </View>
    </View>
  );
}
