import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { passScheduler } from '@/data/sync/passScheduler';
import { CallFailure } from '@/services/api/failure';
import { createCall } from '@/services/api/transport';
import { useErrorLog } from '@/services/errors/logError';
import { getHealth } from '../../core/src/api/health';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('runs one more pass for any number of requests that arrive during one', async () => {
  const pass = vi.fn(() => new Promise((done) => setTimeout(done, 100)));
  const request = passScheduler(pass);
  void request();
  await vi.advanceTimersByTimeAsync(50);
  for (let count = 0; count < 5; count++) void request();
  await vi.runAllTimersAsync();
  expect(pass).toHaveBeenCalledTimes(2);
});

it('retries with growing waits of at most 20 s, and stops once a pass succeeds', async () => {
  const starts = [];
  void passScheduler(async () => {
    if (starts.push(Date.now()) < 9) throw new CallFailure('server');
  })();
  await vi.runAllTimersAsync();
  const waits = starts.slice(1).map((start, index) => start - starts[index]);
  expect(waits).toHaveLength(8);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits.slice(5).filter((wait) => wait < 10_000 || wait > 20_000)).toEqual([]);
});

it('makes its pages smaller until they get through a slow network', async () => {
  const sizes = [];
  void passScheduler(async (pageSize) => {
    sizes.push(pageSize);
    if (pageSize > 100) throw new CallFailure('timeout');
  })();
  await vi.runAllTimersAsync();
  expect(sizes).toEqual([1000, 250, 62]);
});

it('gives a call up after 10 s', async () => {
  const silent = (_, { signal }) => new Promise((_done, fail) => signal.addEventListener('abort', fail));
  const outcome = vi.fn();
  createCall('', silent)(getHealth, {}).catch(({ kind }) => outcome(kind));
  await vi.advanceTimersByTimeAsync(9999);
  expect(outcome).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith('timeout');
});

it('logs a programming error, and does not retry it until it is asked', async () => {
  const pass = vi.fn(async () => Promise.reject(new TypeError('undefined is not a function')));
  const request = passScheduler(pass, 'sync of visits');
  void request();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(pass).toHaveBeenCalledTimes(1);
  expect(useErrorLog.getState().errors).toMatchObject([{ where: 'sync of visits' }]);
  await request();
  expect(pass).toHaveBeenCalledTimes(2);
});

it('does not wait out the backoff when asked, and then retries no more', async () => {
  let isOnline = false;
  const pass = vi.fn(async () => void (isOnline || (await Promise.reject(new CallFailure('unreachable')))));
  const request = passScheduler(pass);
  void request();
  await vi.advanceTimersByTimeAsync(60_000);
  isOnline = true;
  pass.mockClear();
  await request();
  await vi.runAllTimersAsync();
  expect(pass).toHaveBeenCalledTimes(1);
});
