import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '../../hooks/useColors';

const HEIGHT = 8;

interface ProgressBarProps {
  /** Clamped to the range from 0 to 1. */
  ratio: number;
  label: string;
  colorValue?: string;
  isOnHeader?: boolean;
}

export function ProgressBar({ ratio, label, colorValue, isOnHeader }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  const width = useSharedValue(0);
  useEffect(() => width.set(withTiming(percent, { duration: 450 })), [percent, width]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full ${isOnHeader ? 'bg-headerTrack' : 'bg-surfaceMuted'}`}
    >
      <Animated.View
        style={[
          { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colorValue ?? colors.primary },
          widthStyle,
        ]}
      />
    </View>
  );
}
