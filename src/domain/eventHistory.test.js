import { buildEvent } from '../../test/builders';
import { buildEventHistory, VERSION_FIELDS } from './eventHistory';

const original = buildEvent({ updatedAt: '2026-01-15T10:00:00.000Z' });

const buildVersion = (hour, changes) => ({ ...original, updatedAt: `2026-01-15T${hour}:00:00.000Z`, ...changes });
const buildApplied = (record) => ({ outcome: 'applied', record });
const buildSuperseded = (record) => ({ outcome: 'superseded', record });

/** Takes `revisions` in order of arrival. */
function buildHistory(revisions, currentEvent = revisions.findLast(({ outcome }) => outcome === 'applied').record) {
  return buildEventHistory([...revisions].reverse(), currentEvent);
}

describe('buildEventHistory', () => {
  test('classifies a creation, an edit, a deletion and a restore, newest first', () => {
    const versions = [
      original,
      buildVersion(11, { notes: 'Leak' }),
      buildVersion(12, { deleted: true }),
      buildVersion(13),
    ];
    const kinds = buildHistory(versions.map(buildApplied)).map(({ kind }) => kind);
    expect(kinds).toEqual(['restored', 'deleted', 'edited', 'created']);
  });

  describe('with an edit that arrived after a later one', () => {
    const laterEdit = buildVersion(12, { notes: 'Leak' });
    const earlierEdit = buildVersion(11, { volumeM3: 280 });
    const history = buildHistory([buildApplied(original), buildApplied(laterEdit), buildSuperseded(earlierEdit)]);

    test('orders the versions by updatedAt', () => {
      expect(history.map(({ version }) => version)).toEqual([laterEdit, earlierEdit, original]);
    });

    test('compares both edits with the last applied version', () => {
      expect(history.map(({ previousVersion }) => previousVersion)).toEqual([original, original, null]);
    });

    test('offers every version but the current one for a restore', () => {
      expect(history.map(({ isRestorable }) => isRestorable)).toEqual([false, true, true]);
    });
  });

  test('omits the copy that a resend adds', () => {
    expect(buildHistory([buildApplied(original), buildSuperseded(original)])).toMatchObject([{ isSuperseded: false }]);
  });

  test("classifies a second device's stop of one run as a superseded creation", () => {
    const history = buildHistory([buildApplied(original), buildSuperseded({ ...original, volumeM3: 310 })]);
    expect(history).toMatchObject([
      { kind: 'created', isSuperseded: true, isCurrent: false },
      { kind: 'created', isSuperseded: false, isCurrent: true },
    ]);
  });

  test("gives no change time to a version that has its run's updatedAt", () => {
    expect(buildHistory([buildApplied({ ...original, updatedAt: original.start })])[0].changedAt).toBeNull();
  });

  test('dates a change no later than its receipt', () => {
    const receivedAt = '2026-01-15T09:30:00.000Z';
    expect(buildHistory([{ ...buildApplied(original), receivedAt }])[0].changedAt).toBe(receivedAt);
  });

  test('marks no version as current while the device has an unsent edit', () => {
    expect(buildHistory([buildApplied(original)], buildVersion(11, { notes: 'Leak' }))[0].isCurrent).toBe(false);
  });

  test('does not offer a deletion for a restore', () => {
    const history = buildHistory(
      [buildApplied(buildVersion(11, { deleted: true }))],
      buildVersion(12, { notes: 'Leak' }),
    );
    expect(history[0].isRestorable).toBe(false);
  });
});

test('VERSION_FIELDS holds every field of an event except its sync metadata', () => {
  const otherFields = Object.keys(original).filter((field) => !VERSION_FIELDS.includes(field));
  expect(otherFields).toEqual(['id', 'farmId', 'createdBy', 'updatedAt', 'deleted']);
});
