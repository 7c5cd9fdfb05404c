import {MAX_ZOOM_SCALE, NO_ZOOM, panImage, scaleImage} from './zoom';

/** The image is displayed at 400×600. */
const layout = {
  frame: {width: 400, height: 800},
  image: {width: 1000, height: 1500},
};
const center = {x: 200, y: 400};

test('zooming keeps the pixel under the focus stationary', () => {
  expect(scaleImage(NO_ZOOM, 2, {x: 300, y: 350}, layout)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('zooming in stops at the maximum scale', () => {
  expect(scaleImage(NO_ZOOM, 100, center, layout).scale).toBe(MAX_ZOOM_SCALE);
});

test('zooming out stops at the centred, fitted image', () => {
  const {scale, x, y} = scaleImage(
    {scale: 2, x: 150, y: 90},
    0.1,
    center,
    layout,
  );
  expect([scale, x, y]).toEqual([1, 0, 0]);
});

test('panning stops at the edges of the image', () => {
  expect(panImage({...NO_ZOOM, scale: 2}, {x: 900, y: -900}, layout)).toEqual({
    scale: 2,
    x: 200,
    y: -200,
  });
});
