import { inspect } from 'node:util';
import { buildZone } from '../../../test/builders';
import { ApiError, NetworkError } from '../api/errors';
import { reportError } from './reportError';

const ZONE = buildZone({ name: 'North Block', notes: 'Gate code\n    at Secret Creek (gate:12:30)' });
const FARM_DATA_PATTERN = /North Block|Gate code|Secret Creek|19\.6|147\.4/;
const MESSAGE = `Cannot save ${ZONE.name}: ${ZONE.notes}\n${JSON.stringify(ZONE)}`;

async function captureReport(error) {
  const recordError = jest.fn();
  await reportError({ recordError }, error, 'sync');
  return recordError.mock.lastCall[0];
}

test.each([
  ['the message', new TypeError(MESSAGE)],
  ['the cause', new NetworkError(new Error(MESSAGE))],
  ["the server's errors", new ApiError(400, [{ field: 'name', code: 'invalid', message: MESSAGE }])],
  ['other properties', Object.assign(new Error(), { name: ZONE.name, code: ZONE.name, status: 147.4, zone: ZONE })],
  ['a thrown string', MESSAGE],
  ['a thrown record', ZONE],
])('names, notes and coordinates in %s do not reach the crash reporter', async (_location, error) => {
  const report = await captureReport(error);
  expect(inspect(report, { showHidden: true, depth: null })).not.toMatch(FARM_DATA_PATTERN);
});

test('a report names the source, the error type and the status', async () => {
  expect((await captureReport(new ApiError(503))).message).toBe('sync: ApiError 503');
});

test('a report keeps the stack frames of the error', async () => {
  function createOriginalError() {
    return new Error(MESSAGE);
  }
  const [, firstFrame] = (await captureReport(createOriginalError())).stack.split('\n');
  expect(firstFrame).toContain('at createOriginalError');
});

test('a report keeps the frames of a Hermes release bundle', async () => {
  const frame = '    at saveRecord (address at index.android.bundle:1:20481)';
  const error = Object.assign(new Error('Failed.'), { stack: `Error: Failed.\n${frame}` });
  expect((await captureReport(error)).stack).toBe(`Error: sync: Error\n${frame}`);
});

test('a failure of the crash reporter is dropped', async () => {
  const recordError = jest.fn().mockRejectedValue(new Error('Unreachable.'));
  await expect(reportError({ recordError }, new Error(), 'sync')).resolves.toBeUndefined();
});
