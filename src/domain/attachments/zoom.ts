// These functions are worklets, because gesture handlers call them on the UI thread.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the image's centre from the frame's. */
export type Zoom = {scale: number; x: number; y: number};

export interface ZoomLayout {
  frame: Size;
  image: Size;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_ZOOM_SCALE = 6;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the size of the unzoomed image, which fits inside the frame. */
export function getFittedSize({frame, image}: ZoomLayout): Size {
  'worklet';
  const scale = Math.min(
    frame.width / image.width,
    frame.height / image.height,
  );
  return {width: image.width * scale, height: image.height * scale};
}

/** Moves the image by `distance`, stopping where its edge meets the frame's. */
export function panImage(
  zoom: Zoom,
  distance: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const {width, height} = getFittedSize(layout);
  const limitX = Math.max(0, width * zoom.scale - layout.frame.width) / 2;
  const limitY = Math.max(0, height * zoom.scale - layout.frame.height) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + distance.x, -limitX, limitX),
    y: clampValue(zoom.y + distance.y, -limitY, limitY),
  };
}

/** Multiplies the scale by `factor`, keeping the pixel under `focus`, a point in the frame, stationary. */
export function scaleImage(
  zoom: Zoom,
  factor: number,
  focus: Point,
  layout: ZoomLayout,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (zoom.x + layout.frame.width / 2 - focus.x) * growth,
    y: (zoom.y + layout.frame.height / 2 - focus.y) * growth,
  };
  return panImage({x: zoom.x, y: zoom.y, scale}, distance, layout);
}
