import { getSegmentWindow } from '../rsi-pane/rsiSegments';
import { selectAxisLabels } from './axisLabels';
import { buildCrosshairFrame, locateCrosshair } from './crosshair';
import { buildFrame } from './frame';
import { buildLegend } from './legend';
import { findLevelAtY } from './levels';
import { buildMarkersFrame } from './markers';
import { clampViewport, zoomViewport } from './viewport';

/** Jest and the browser run worklets as ordinary functions, so only a phone fails on these. */
function findInvalidCaptures(value: unknown, path: string): string[] {
  if (value === undefined) return [`${path} is captured before it is defined`];
  if (typeof value === 'function') {
    if (!('__closure' in value)) return [`${path} is not a worklet`];
    return findInvalidCaptures(value.__closure, path);
  }
  if (typeof value !== 'object' || value === null) return [];
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) {
    return [`${path} is a class instance`];
  }
  return Object.entries(value).flatMap(([name, item]) =>
    findInvalidCaptures(item, `${path}.${name}`),
  );
}

test('the geometry captures only worklets and plain data', () => {
  const entryPoints = {
    buildCrosshairFrame,
    buildFrame,
    buildLegend,
    buildMarkersFrame,
    clampViewport,
    findLevelAtY,
    getSegmentWindow,
    locateCrosshair,
    selectAxisLabels,
    zoomViewport,
  };

  expect(findInvalidCaptures(entryPoints, 'geometry')).toEqual([]);
});
