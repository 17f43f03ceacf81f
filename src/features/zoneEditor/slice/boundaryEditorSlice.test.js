import * as fc from 'fast-check';
import { buildScreenRectangle, toCoordinate } from '../../../../test/mapFixtures';
import { getRings } from '../../../domain/geometry/ring';
import { createShape, getNextBoundaryAddress, getNextHoleAddress } from '../shapeEdits';
import { boundaryEditorSlice } from './boundaryEditorSlice';

const { actions, reducer } = boundaryEditorSlice;
const FIRST_VERTEX = { ringIndex: 0, vertexIndex: 0 };
const SHAPE = createShape({ boundary: buildScreenRectangle(100, 100, 400) });
const OPENED_STATE = reducer(undefined, actions.editorOpened({ editorId: 'test', shape: SHAPE }));

const applyActions = (state, actionList) => actionList.reduce((current, action) => reducer(current, action), state);

function listDragActions(address, coordinate, isCanceled = false) {
  return [
    actions.dragStarted('handle'),
    actions.vertexSelected(address),
    actions.selectedVertexMoved(toCoordinate([0, 0])),
    actions.selectedVertexMoved(coordinate),
    actions.dragEnded({ isCanceled }),
  ];
}

describe('a drag', () => {
  const target = toCoordinate([50, 50]);

  test('is undone in one step', () => {
    const state = applyActions(OPENED_STATE, [...listDragActions(FIRST_VERTEX, target), actions.editUndone()]);
    expect(state.shape).toEqual(SHAPE);
  });

  test('changes nothing when it is canceled', () => {
    expect(applyActions(OPENED_STATE, listDragActions(FIRST_VERTEX, target, true))).toEqual(OPENED_STATE);
  });

  test('blocks undo until it ends', () => {
    const state = applyActions(OPENED_STATE, [actions.vertexDeleted(FIRST_VERTEX), actions.dragStarted('handle')]);
    expect(reducer(state, actions.editUndone())).toBe(state);
  });
});

test('an edit clears the redo stack', () => {
  const deletion = actions.vertexDeleted(FIRST_VERTEX);
  expect(applyActions(OPENED_STATE, [deletion, actions.editUndone(), deletion]).redoStack).toEqual([]);
});

test('the hole tool gives way to the trace tool when the boundary is deleted', () => {
  expect(applyActions(OPENED_STATE, [actions.toolSelected('hole'), actions.ringDeleted(0)]).tool).toBe('trace');
});

describe('after any sequence of edits', () => {
  const edits = fc.array(
    fc.record({ kindIndex: fc.nat(), addressIndex: fc.nat(), point: fc.tuple(fc.nat(900), fc.nat(800)) }),
    { minLength: 1, maxLength: 30, size: 'max' },
  );

  function applyEdit(state, { kindIndex, addressIndex, point }) {
    const coordinate = toCoordinate(point);
    const addresses = getRings(state.shape).flatMap((ring, ringIndex) =>
      ring.map((_, vertexIndex) => ({ ringIndex, vertexIndex })),
    );
    const address = addresses[addressIndex % addresses.length];
    const choices = [
      [actions.vertexInserted({ address: getNextBoundaryAddress(state.shape, coordinate), coordinate })],
      [actions.vertexInserted({ address: getNextHoleAddress(state.shape), coordinate })],
      [actions.pivotChanged({ center: coordinate, radiusM: 100 })],
      [actions.toolSelected('hole')],
      [actions.editUndone()],
    ];
    if (address) {
      choices.push(
        listDragActions(address, coordinate),
        [actions.vertexDeleted(address)],
        [actions.ringDeleted(address.ringIndex)],
      );
    }
    return applyActions(state, choices[kindIndex % choices.length]);
  }

  const repeatAction = (state, action, count) => applyActions(state, Array(count).fill(action));

  test('any number of undos followed by as many redos restores the shape', () => {
    fc.assert(
      fc.property(edits, fc.nat(), (editList, seed) => {
        const state = editList.reduce(applyEdit, OPENED_STATE);
        const stepCount = seed % (state.undoStack.length + 1);
        const undoneState = repeatAction(state, actions.editUndone(), stepCount);
        expect(repeatAction(undoneState, actions.editRedone(), stepCount).shape).toEqual(state.shape);
      }),
    );
  });

  test('undoing every edit restores the opened shape', () => {
    fc.assert(
      fc.property(edits, (editList) => {
        const state = editList.reduce(applyEdit, OPENED_STATE);
        expect(repeatAction(state, actions.editUndone(), editList.length).shape).toEqual(SHAPE);
      }),
    );
  });
});
