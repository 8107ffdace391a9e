import { getDisplayHost, isWebUrl } from './webUrl';

test.each(['https://wire.example/a?b=c', 'HTTP://127.0.0.1:8001/뉴스'])(
  '%s is a web URL',
  (url) => {
    expect(isWebUrl(url)).toBe(true);
  },
);

test.each([
  'javascript:alert(1)//https://wire.example',
  'file:///etc/hosts',
  'intent://scan/#Intent;end',
  'data:text/html,hello',
  '//wire.example',
  '',
])('%p is not a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});

test('the displayed host omits user information and www', () => {
  expect(getDisplayHost('https://bank.example@www.wire.example/a')).toBe('wire.example');
});
