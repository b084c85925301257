import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { ListCard } from './Card';
import { useColors } from '../../hooks/useColors';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps) {
  const backgroundColor = useColors().track;
  const opacity = useSharedValue(0.8);
  useEffect(() => opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, pulseStyle]} />;
}

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <Skeleton width={44} height={44} borderRadius={12} />
            <View className="flex-1 gap-2">
              <Skeleton width="65%" />
              <Skeleton width="40%" height={10} />
            </View>
            <Skeleton width={56} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
