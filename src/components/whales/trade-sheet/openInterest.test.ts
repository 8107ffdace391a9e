import { formatOpenInterest, getSampleSeries } from './openInterest';

function buildSamples(...times: number[]) {
  return times.map((time) => ({ time, openInterest: '100' }));
}

test('the samples of a pending trade end near the centre of the axis', () => {
  expect(getSampleSeries(buildSamples(-300_000, -150_000, 0), 0)).toMatchObject({
    positions: [0, 0.25, 0.5],
    markerIndex: 2,
  });
});

test('a trade with no sample within 30 s has no marker', () => {
  expect(getSampleSeries(buildSamples(-300_000, 31_000), 0).markerIndex).toBeUndefined();
});

test.each([
  ['76058.412', '76,058 BTC'],
  ['1204500000', '1.2045B BTC'],
  [null, '—'],
])('formatOpenInterest(%s) is %s', (value, expected) => {
  expect(formatOpenInterest(value, 'BTC', 'en')).toBe(expected);
});
