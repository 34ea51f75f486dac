import { createTimestampMapper } from '@/lib/heart/timestampMapper';
import { createFakeClock } from '@/test/fakes/fakeClock';

test.each([
  ['removes delivery jitter', [10, 60, 80, 140], [9000, 9033, 9066, 9099], [10, 43, 76, 109]],
  ['keeps the times of a backlog', [0, 3000, 3001, 3002], [0, 33, 66, 99], [0, 33, 66, 99]],
  ['never returns a future time', [200, 210, 243], [0, 33, 66], [200, 210, 243]],
  ['follows a device clock that restarts', [0, 33, 70], [9000, 0, 33], [0, 33, 66]],
  [
    'follows a device clock that paused',
    [0, 5000, 6000, 6040],
    [0, 33, 1033, 1066],
    [0, 33, 6000, 6033],
  ],
])('%s', (_name, arrivalTimesMs, deviceTimesMs, expected) => {
  const clock = createFakeClock();
  const mapTimestamp = createTimestampMapper(clock);
  const actual = arrivalTimesMs.map((arrivalMs, index) => {
    clock.advanceTime(arrivalMs - clock.getMonotonicMs());
    return mapTimestamp(deviceTimesMs[index]);
  });
  expect(actual).toEqual(expected);
});
