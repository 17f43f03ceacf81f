import { createSelector } from '@reduxjs/toolkit';
import { validateShape } from '../../../domain/validation/shape';
import { getVertex } from '../shapeEdits';

export const selectEditorId = (state) => state.boundaryEditor.editorId;
export const selectTool = (state) => state.boundaryEditor.tool;
export const selectCanUndo = (state) => state.boundaryEditor.undoStack.length > 0;
export const selectCanRedo = (state) => state.boundaryEditor.redoStack.length > 0;
export const selectDraggedHandleKey = (state) => state.boundaryEditor.drag?.handleKey ?? null;
export const selectIsDragging = (state) => state.boundaryEditor.drag !== null;

// A live value changes on each drag step. A committed value changes when the drag ends.

export const selectLiveShape = (state) => state.boundaryEditor.shape;

const selectCommittedState = ({ boundaryEditor }) => boundaryEditor.drag ?? boundaryEditor;

export const selectCommittedShape = (state) => selectCommittedState(state).shape;
export const selectCommittedAddress = (state) => selectCommittedState(state).selectedAddress;

export function selectLiveSelectedVertex({ boundaryEditor: { shape, selectedAddress } }) {
  return selectedAddress && getVertex(shape, selectedAddress);
}

/** Selects the first rule that the shape breaks, as `{ code, ...params }`, or null. */
export const selectLiveShapeError = createSelector(selectLiveShape, (shape) => {
  const { boundary, holes } = validateShape(shape);
  return boundary ?? holes ?? null;
});

export const selectIsShapeValid = (state) => selectLiveShapeError(state) === null;
