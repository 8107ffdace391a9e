import {
  clampViewport,
  createInitialViewport,
  getCandleX,
  getIndexAtX,
  MAX_STEP,
  MIN_STEP,
  zoomViewport,
} from './viewport';

const PLOT_WIDTH = 320;
const LOADED = { firstIndex: -499, lastIndex: 0 };

test('a zoom keeps the candle at the focal point in place', () => {
  const viewport = { rightIndex: -100, step: 5 };
  const zoomed = zoomViewport(viewport, 2, 80, PLOT_WIDTH);

  expect(zoomed.step).toBe(10);
  expect(getIndexAtX(80, zoomed, PLOT_WIDTH)).toBe(getIndexAtX(80, viewport, PLOT_WIDTH));
});

test('a zoom stops at the step limits', () => {
  const steps = [0.01, 100].map(
    (factor) => zoomViewport({ rightIndex: 0, step: 5 }, factor, 0, PLOT_WIDTH).step,
  );

  expect(steps).toEqual([MIN_STEP, MAX_STEP]);
});

test('a pan stops with the oldest candle at the left edge', () => {
  const viewport = clampViewport({ rightIndex: -9000, step: 5 }, LOADED, PLOT_WIDTH);

  expect(getCandleX(LOADED.firstIndex, viewport, PLOT_WIDTH)).toBe(5);
});

test('a pan stops at the initial position on the right', () => {
  const initial = createInitialViewport(LOADED, PLOT_WIDTH);

  expect(clampViewport({ ...initial, rightIndex: 90 }, LOADED, PLOT_WIDTH)).toEqual(initial);
});
