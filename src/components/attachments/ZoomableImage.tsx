import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  NO_ZOOM,
  panImage,
  scaleImage,
  type Size,
} from '../../domain/attachments/zoom';
import {ReceiptImage} from './ReceiptImage';
import {useImageSize} from './useImageSize';

const DOUBLE_TAP_SCALE = 2.5;
const UNMEASURED_SIZE: Size = {width: 1, height: 1};

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** While false, the enclosing pager handles pan gestures. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

/** Fills its parent with an image that zooms by pinch or double tap. */
export function ZoomableImage({
  uri,
  label,
  isZoomed,
  onZoomChange,
  onError,
}: ZoomableImageProps) {
  const [frame, setFrame] = useState(UNMEASURED_SIZE);
  const image = useImageSize(uri) ?? UNMEASURED_SIZE;
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) {
      zoom.set(withTiming(NO_ZOOM));
    }
  }, [isZoomed, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      zoom.set(
        scaleImage(
          zoom.get(),
          scaleChange,
          {x: focalX, y: focalY},
          {frame, image},
        ),
      );
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      zoom.set(panImage(zoom.get(), {x: changeX, y: changeY}, {frame, image}));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({x, y}) => {
      if (!isZoomed) {
        zoom.set(
          withTiming(
            scaleImage(NO_ZOOM, DOUBLE_TAP_SCALE, {x, y}, {frame, image}),
          ),
        );
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, scale} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          setFrame({width: layout.width, height: layout.height})
        }
        style={styles.frame}>
        <Animated.View style={[styles.image, zoomStyle]}>
          <ReceiptImage
            uri={uri}
            accessible
            accessibilityLabel={label}
            resizeMode="contain"
            // Android would otherwise downsample the file to the unzoomed size.
            resizeMethod="none"
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {flex: 1},
});
