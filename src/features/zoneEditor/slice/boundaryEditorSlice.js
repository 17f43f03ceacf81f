import { createSlice, original } from '@reduxjs/toolkit';
import {
  changePivot,
  closeLastHole,
  createShape,
  deleteRing,
  deleteVertex,
  insertVertex,
  isCompleteRing,
  moveVertex,
} from '../shapeEdits';

const MAX_UNDO_COUNT = 500;

const initialState = {
  editorId: null,
  tool: 'trace',
  shape: createShape(),
  selectedAddress: null,
  // During a drag: the `handleKey` being dragged, and the `shape` and `selectedAddress` from before it.
  drag: null,
  undoStack: [],
  redoStack: [],
};

function showShape(state, shape, selectedAddress = null) {
  state.shape = shape;
  state.selectedAddress = selectedAddress;
  if (state.tool === 'hole' && !isCompleteRing(shape.boundary)) {
    state.tool = 'trace';
  }
}

function pushUndoStep(state, shape) {
  state.undoStack = [...original(state).undoStack, shape].slice(-MAX_UNDO_COUNT);
  state.redoStack = [];
}

/** The edits of one drag make one undo step, which dragEnded pushes. */
function applyEdit(state, editShape, selectedAddress) {
  const { shape, drag } = original(state);
  if (!drag) {
    pushUndoStep(state, shape);
  }
  showShape(state, editShape(shape), selectedAddress);
}

function moveThroughHistory(state, fromStackName, toStackName) {
  const { shape, drag, [fromStackName]: fromStack, [toStackName]: toStack } = original(state);
  if (!drag && fromStack.length > 0) {
    state[fromStackName] = fromStack.slice(0, -1);
    state[toStackName] = [...toStack, shape];
    showShape(state, fromStack.at(-1));
  }
}

export const boundaryEditorSlice = createSlice({
  name: 'boundaryEditor',
  initialState,
  reducers: {
    editorOpened: (_, { payload: { editorId, shape } }) => ({ ...initialState, editorId, shape }),
    toolSelected(state, { payload: tool }) {
      state.tool = tool;
      showShape(state, closeLastHole(original(state).shape));
    },
    vertexSelected(state, { payload: address }) {
      state.selectedAddress = address;
    },
    vertexInserted(state, { payload: { address, coordinate } }) {
      applyEdit(state, (shape) => insertVertex(shape, address, coordinate), address);
    },
    selectedVertexMoved(state, { payload: coordinate }) {
      const { selectedAddress } = original(state);
      if (selectedAddress) {
        applyEdit(state, (shape) => moveVertex(shape, selectedAddress, coordinate), selectedAddress);
      }
    },
    vertexDeleted(state, { payload: address }) {
      applyEdit(state, (shape) => deleteVertex(shape, address));
    },
    ringDeleted(state, { payload: ringIndex }) {
      applyEdit(state, (shape) => deleteRing(shape, ringIndex));
    },
    pivotChanged(state, { payload: changes }) {
      applyEdit(state, (shape) => changePivot(shape, changes));
    },
    dragStarted(state, { payload: handleKey }) {
      const { shape, selectedAddress } = original(state);
      state.drag ??= { handleKey, shape, selectedAddress };
      state.selectedAddress = null;
    },
    dragEnded(state, { payload: { isCanceled } }) {
      const { drag, shape } = original(state);
      state.drag = null;
      if (drag && isCanceled) {
        showShape(state, drag.shape, drag.selectedAddress);
      } else if (drag && drag.shape !== shape) {
        pushUndoStep(state, drag.shape);
      }
    },
    editUndone: (state) => moveThroughHistory(state, 'undoStack', 'redoStack'),
    editRedone: (state) => moveThroughHistory(state, 'redoStack', 'undoStack'),
  },
});

export const {
  dragEnded,
  dragStarted,
  editorOpened,
  editRedone,
  editUndone,
  pivotChanged,
  ringDeleted,
  selectedVertexMoved,
  toolSelected,
  vertexDeleted,
  vertexInserted,
  vertexSelected,
} = boundaryEditorSlice.actions;
