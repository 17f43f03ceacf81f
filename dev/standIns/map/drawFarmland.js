import { getWorldSize, toWorldPoint } from '../../../src/domain/mapProjection';
import { drawTerrain } from './drawTerrain';
import { hashCell } from './hashCell';

// The world is a jittered grid of 2^17 by 2^17 fields, each about 300 m wide at the equator.
const CELL_COUNT = 2 ** 17;
const MIN_CELL_SIZE = 12;
const MIN_DETAILED_CELL_SIZE = 70;
const CORNER_JITTER = 0.3;
const ROAD_WIDTH = 0.04;
const ROW_SPACING = 0.035;
const PIVOT_RADIUS = 0.36;
const POND_RADIUS = 0.12;

const ROAD_COLOR = '#726B51';
const PIVOT_COLOR = '#356134';
const POND_COLOR = '#39565A';
const ROW_COLOR = 'rgba(0, 0, 0, 0.07)';
const FIELD_COLORS = ['#3F5735', '#476139', '#586B3C', '#67703F', '#717244', '#7C7449', '#86784F'];

function drawEllipse(context, radiusX, radiusY, color) {
  context.beginPath();
  context.ellipse(0, 0, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** Draws crop rows, and in some fields a pivot or a pond, around the origin and in units of one cell. */
function drawFieldDetail(context, random) {
  context.rotate((random(4) < 0.5 ? 0 : Math.PI / 2) + (random(5) - 0.5) * 0.3);
  context.fillStyle = ROW_COLOR;
  for (let offset = -1; offset < 1; offset += ROW_SPACING) {
    context.fillRect(offset, -1, ROW_SPACING / 3, 2);
  }
  if (random(6) < 0.12) {
    drawEllipse(context, PIVOT_RADIUS, PIVOT_RADIUS, PIVOT_COLOR);
  } else if (random(6) < 0.2) {
    context.translate(0.12, -0.15);
    drawEllipse(context, POND_RADIUS * 1.15, POND_RADIUS * 0.85, ROAD_COLOR);
    drawEllipse(context, POND_RADIUS, POND_RADIUS * 0.7, POND_COLOR);
  }
}

function drawCell(context, origin, cellSize, column, row) {
  const random = (salt, right = 0, down = 0) => hashCell((column + right) & (CELL_COUNT - 1), row + down, salt);
  const getCorner = (right, down) => ({
    x: origin.x + (column + right + (random(1, right, down) - 0.5) * CORNER_JITTER) * cellSize,
    y: origin.y + (row + down + (random(2, right, down) - 0.5) * CORNER_JITTER) * cellSize,
  });
  const corners = [getCorner(0, 0), getCorner(1, 0), getCorner(1, 1), getCorner(0, 1)];
  const outline = new Path2D();
  corners.forEach(({ x, y }) => outline.lineTo(x, y));
  outline.closePath();

  context.fillStyle = FIELD_COLORS[Math.floor(random(3) * FIELD_COLORS.length)];
  context.fill(outline);

  if (cellSize >= MIN_DETAILED_CELL_SIZE) {
    const getMean = (axis) => corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
    context.save();
    context.clip(outline);
    context.translate(getMean('x'), getMean('y'));
    context.scale(cellSize, cellSize);
    drawFieldDetail(context, random);
    context.restore();
  }
  context.stroke(outline);
}

function drawFields(context, origin, cellSize, { width, height }) {
  context.strokeStyle = ROAD_COLOR;
  context.lineWidth = cellSize * ROAD_WIDTH;
  for (let row = Math.floor(-origin.y / cellSize) - 1; origin.y + (row - 1) * cellSize < height; row += 1) {
    for (let column = Math.floor(-origin.x / cellSize) - 1; origin.x + (column - 1) * cellSize < width; column += 1) {
      drawCell(context, origin, cellSize, column, row);
    }
  }
}

/** Fills `canvas` with generated fields, or with terrain where they would be too small to draw. */
export function drawFarmland(canvas, camera, projection, frame) {
  const worldSize = getWorldSize(camera.zoom);
  const cellSize = worldSize / CELL_COUNT;
  const center = projection.toPoint(camera.center);
  const worldCenter = toWorldPoint(camera.center);
  const origin = { x: center.x - worldCenter.x * worldSize, y: center.y - worldCenter.y * worldSize };

  canvas.width = frame.width * window.devicePixelRatio;
  canvas.height = frame.height * window.devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  if (cellSize >= MIN_CELL_SIZE) {
    drawFields(context, origin, cellSize, frame);
  } else {
    drawTerrain(context, origin, worldSize, frame);
  }
}
