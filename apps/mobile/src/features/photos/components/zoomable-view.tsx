import { IconButton } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, clampScale, getSwipeStep, STEP_ZOOM_SCALE } from '../zoom-geometry';

interface ZoomableViewProps {
  /** Called with 1 or -1 for a horizontal drag at scale 1. */
  onSwipe(step: number): void;
  /** Shows the zoom button, for gloved hands and screen readers. */
  hasZoomButton: boolean;
  children: ReactNode;
}

/** Pinch or double tap to zoom. A drag pans zoomed content, and otherwise swipes. */
export function ZoomableView({ onSwipe, hasZoomButton, children }: ZoomableViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom(): void {
    scale.set(withTiming(isZoomed ? 1 : STEP_ZOOM_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange }) => {
      'worklet';
      scale.set(clampScale(scale.get() * scaleChange));
      offsetX.set(clampOffset(offsetX.get() * scaleChange, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() * scaleChange, height, scale.get()));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const nextOffsetX = offsetX.get() + changeX;
      offsetX.set(isZoomed ? clampOffset(nextOffsetX, width, scale.get()) : nextOffsetX);
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      if (isZoomed) return;
      offsetX.set(withTiming(0));
      if (isCompleted) scheduleOnRN(onSwipe, getSwipeStep(translationX));
    });

  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(20).runOnJS(true).onStart(toggleZoom);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      {hasZoomButton && (
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="foreground"
          className="absolute right-4 bottom-2 bg-card"
          onPress={toggleZoom}
        />
      )}
    </View>
  );
}
