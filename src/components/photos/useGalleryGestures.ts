import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  constrainZoom,
  findTargetIndex,
  NO_ZOOM,
  type Point,
  scaleAround,
  type Size,
  type Zoom,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
/** A released drag counts as if it continued at its velocity for this long. */
const FLING_SECONDS = 0.25;

interface GalleryGestureOptions {
  index: number;
  pageCount: number;
  viewport: Size;
  /** The size of the current page's image before zooming. */
  image: Size;
  onIndexChange: (index: number) => void;
}

interface GalleryGestures {
  gesture: ComposedGesture;
  /** The index of the page in view, fractional during a swipe. */
  pagePosition: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

/** A drag moves a zoomed image, and otherwise turns the page. */
export function useGalleryGestures(options: GalleryGestureOptions): GalleryGestures {
  const { index, pageCount, viewport, image, onIndexChange } = options;
  const pagePosition = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isPaging = useSharedValue(false);

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(index));
  }, [index, zoom, pagePosition]);

  function scaleZoom(factor: number, touch: Point): Zoom {
    'worklet';
    const focus = { x: touch.x - viewport.width / 2, y: touch.y - viewport.height / 2 };
    return constrainZoom(scaleAround(zoom.get(), factor, focus), image, viewport);
  }

  const pinch = Gesture.Pinch()
    .withTestId('gallery-pinch')
    .onStart(() => {
      isPaging.set(false);
      pagePosition.set(withTiming(index));
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(scaleChange, { x: focalX, y: focalY }));
    });

  const pan = Gesture.Pan()
    .withTestId('gallery-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isPaging.set(numberOfPointers < 2 && zoom.get().scale === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      if (isPaging.get()) {
        pagePosition.set(index - translationX / viewport.width);
      } else {
        const { scale, x, y } = zoom.get();
        zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
      }
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isPaging.get()) return;
      const pageFraction = (translationX + velocityX * FLING_SECONDS) / viewport.width;
      const targetIndex = findTargetIndex(index, pageFraction, pageCount);
      pagePosition.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(DOUBLE_TAP_SCALE, { x, y });
      zoom.set(withTiming({ ...target }));
    });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), pagePosition, zoom };
}
