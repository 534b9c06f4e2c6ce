import { panBy, UNZOOMED, zoomAt } from './zoom';

const FRAME = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('zooming keeps the focal point fixed', () => {
  expect(zoomAt(UNZOOMED, 2, { x: 300, y: 300 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test('the scale is limited to 5', () => {
  expect(zoomAt(UNZOOMED, 40, CENTER, FRAME).scale).toBe(5);
});

test('zooming out recentres the content', () => {
  const zoom = { scale: 2, x: 150, y: -80 };

  expect(zoomAt(zoom, 0.1, CENTER, FRAME)).toEqual(UNZOOMED);
});

test("panning stops at the content's edge", () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  expect(panBy(zoom, { x: 900, y: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
