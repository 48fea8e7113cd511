import { createFakeDeviceMonitor } from '../../../dev/device-monitor.fake';
import { createDeviceStore } from '../device/device-store';
import { createClockStore } from './clock-store';

const START_MS = 1_800_000_000_000;

function startClock() {
  jest.useFakeTimers({ now: START_MS });
  const monitor = createFakeDeviceMonitor();
  const deviceStore = createDeviceStore(monitor);
  const clockStore = createClockStore(deviceStore);
  deviceStore.getState().start();
  clockStore.getState().start();
  return { monitor, getClock: clockStore.getState };
}

it('ticks each second', () => {
  const { getClock } = startClock();
  jest.advanceTimersByTime(2_500);
  expect(getClock().nowMs).toBe(START_MS + 2_000);
});

it('holds no timer in the background', () => {
  const { monitor } = startClock();
  monitor.setForeground(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('catches up as soon as it returns to the foreground', () => {
  const { monitor, getClock } = startClock();
  monitor.setForeground(false);
  jest.advanceTimersByTime(600_000);
  monitor.setForeground(true);
  expect(getClock().nowMs).toBe(START_MS + 600_000);
});

it('ignores a skew of 60 s', () => {
  const { getClock } = startClock();
  getClock().synchronize(START_MS + 60_000);
  expect(getClock().getNowMs()).toBe(START_MS);
});

it('corrects a skew of 5 min', () => {
  const { getClock } = startClock();
  getClock().synchronize(START_MS - 300_000);
  expect(getClock().getNowMs()).toBe(START_MS - 300_000);
});

it('drops the correction once the phone clock is right', () => {
  const { getClock } = startClock();
  getClock().synchronize(START_MS - 300_000);
  getClock().synchronize(START_MS + 1_000);
  expect(getClock().getNowMs()).toBe(START_MS);
});
