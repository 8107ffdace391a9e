import { parseServerUrl } from './serverUrl';

test('accepts an HTTPS address and removes its trailing slash', () => {
  expect(parseServerUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each(['http://example.com', 'example.com', 'https://', '', undefined])(
  'refuses %p',
  (value) => {
    expect(parseServerUrl(value)).toBeNull();
  },
);
