import { FakeApi } from '../../../test/fakes/FakeApi';
import { createApiClient, getResponseData, type Fetch } from './client';

function getSources(fetch: Fetch) {
  return getResponseData(createApiClient('https://tidemark.test', fetch).GET('/v1/sources'));
}

test('resolves to the body of a successful response', async () => {
  const api = new FakeApi().on('GET', '/v1/sources', { items: [{ name: '한빛 거래소' }] });

  await expect(getSources(api.fetch)).resolves.toEqual({ items: [{ name: '한빛 거래소' }] });
});

test('rejects with the status and code of a refusal', async () => {
  const api = new FakeApi().fail('GET', '/v1/sources', 429, 'rate_limited');

  await expect(getSources(api.fetch)).rejects.toMatchObject({
    kind: 'http',
    status: 429,
    code: 'rate_limited',
  });
});

test('rejects with the status of an error page that is not JSON', async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

  await expect(getSources(fetch)).rejects.toMatchObject({ kind: 'http', status: 502, code: null });
});

test('rejects with a network error when the server is unreachable', async () => {
  const api = new FakeApi();
  api.isReachable = false;

  await expect(getSources(api.fetch)).rejects.toMatchObject({ kind: 'network' });
});

test('times out after 10 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  getSources(new FakeApi().stall('GET', '/v1/sources').fetch).catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});
