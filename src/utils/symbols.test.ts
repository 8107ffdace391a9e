import { stripMultiplier } from './symbols';

test.each([
  ['1000PEPE', 'PEPE'],
  ['1000000MOG', 'MOG'],
  ['1MBABYDOGE', 'BABYDOGE'],
  ['1INCH', '1INCH'],
  ['BTC', 'BTC'],
])('stripMultiplier(%s) is %s', (base, expected) => {
  expect(stripMultiplier(base)).toBe(expected);
});
