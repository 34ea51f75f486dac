import { createBaseSource } from '@/lib/heart/baseSource';
import { UNRESTRICTED_ACCESS } from '@/lib/heart/sourceAccess';

import { captureWarnings, recordEvents } from './sourceEvents';

const warnings = captureWarnings();

test.each([
  [new RangeError('invalid sample 173 bpm'), 'RangeError'],
  ['invalid packet [16, 173]', 'rejected'],
  [{ code: 'IO_EXCEPTION', message: '173' }, 'IO_EXCEPTION'],
  [{ code: 'BPM_173' }, 'rejected'],
  [null, 'rejected'],
])('the failure %p is logged as %s and never rethrown', async (error, expected) => {
  const rejectCall = () => Promise.reject(error);
  const source = createBaseSource(
    'source',
    { getAvailability: rejectCall, requestAccess: rejectCall },
    jest.fn()
  );
  const { errorCodes } = recordEvents(source);
  expect(await source.getAvailability()).toBe('unsupported');
  expect(await source.requestAccess()).toBe('unsupported');
  await source.start();
  expect(errorCodes).toEqual(['failed']);
  expect(warnings).toEqual(
    ['getAvailability', 'requestAccess', 'start'].map(
      (name) => `source.${name} failed: ${expected}`
    )
  );
});

test('a run that throws releases what it acquired before it reports, and can start again', async () => {
  const events: string[] = [];
  const source = createBaseSource('source', UNRESTRICTED_ACCESS, (run) => {
    run.addCleanup(() => events.push('cleanup'));
    throw new Error('native failure');
  });
  source.onError(({ code }) => events.push(code));
  await source.start();
  await source.start();
  expect(events).toEqual(['cleanup', 'failed', 'cleanup', 'failed']);
});
