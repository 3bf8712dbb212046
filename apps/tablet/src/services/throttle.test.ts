import { createThrottle } from './throttle';

const callback = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  callback.mockClear();
});

test('a burst of calls runs the callback once, after the first delay', () => {
  const throttle = createThrottle(callback);
  throttle.schedule(100);
  jest.advanceTimersByTime(99);
  throttle.schedule(1);
  throttle.schedule(100);
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a call after a run schedules another', () => {
  const throttle = createThrottle(callback);
  throttle.schedule(100);
  jest.runAllTimers();
  throttle.schedule(100);
  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(2);
});

test('cancel drops the scheduled run', () => {
  const throttle = createThrottle(callback);
  throttle.schedule(100);
  throttle.cancel();
  jest.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});

test('a call after cancel schedules a run', () => {
  const throttle = createThrottle(callback);
  throttle.schedule(100);
  throttle.cancel();
  throttle.schedule(100);
  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});
