import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** An image that zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Moves the image by the given distances, without letting an edge come inside the frame. */
  function moveImage(distanceX: number, distanceY: number) {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + distanceX, -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + distanceY, -maxY, maxY));
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveImage(changeX, changeY));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = nextScale / scale.get() - 1;
    scale.set(nextScale);
    // The point between the fingers stays where it is.
    moveImage(
      (size.get().width / 2 + offsetX.get() - focalX) * growth,
      (size.get().height / 2 + offsetY.get() - focalY) * growth,
    );
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((size.get().width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((size.get().height / 2 - y) * (nextScale - 1)));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
