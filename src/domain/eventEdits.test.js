import { buildEvent } from '../../test/builders';
import { applyEventEdits } from './eventEdits';

const initialEvent = buildEvent();
const meteredEvent = { ...initialEvent, volumeM3: 280, volumeSource: 'meter' };
const annotatedEvent = { ...initialEvent, notes: 'Leak' };

test('an edited volume keeps the notes of the stored event', () => {
  expect(applyEventEdits(annotatedEvent, meteredEvent, initialEvent)).toMatchObject({ volumeM3: 280, notes: 'Leak' });
});

test("an edited duration replaces the whole of the stored event's calculation", () => {
  const longerEvent = { ...initialEvent, end: '2026-01-15T10:00:00.000Z', durationH: 4, volumeM3: 400, cost: 8000 };

  expect(applyEventEdits(meteredEvent, longerEvent, initialEvent)).toEqual(longerEvent);
});
