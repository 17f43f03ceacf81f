import { hashCell } from './hashCell';

const FOREST_RGB = [38, 74, 40];
const GRASSLAND_RGB = [158, 146, 92];

// Each octave is one random pixel for each cell of a grid, which the canvas enlarges smoothly.
const OCTAVES = [
  { minCellSize: 160, opacity: 1 },
  { minCellSize: 48, opacity: 0.4 },
  { minCellSize: 14, opacity: 0.25 },
  { minCellSize: 4, opacity: 0.16 },
];

function createNoiseImage(firstColumn, firstRow, columnCount, rowCount, salt) {
  const pixels = new ImageData(columnCount, rowCount);
  for (let index = 0; index < columnCount * rowCount; index += 1) {
    const dryness = hashCell(firstColumn + (index % columnCount), firstRow + Math.floor(index / columnCount), salt);
    FOREST_RGB.forEach((value, channel) => {
      pixels.data[index * 4 + channel] = value + (GRASSLAND_RGB[channel] - value) * dryness;
    });
    pixels.data[index * 4 + 3] = 255;
  }
  const image = new OffscreenCanvas(columnCount, rowCount);
  image.getContext('2d').putImageData(pixels, 0, 0);
  return image;
}

/** Draws land as seen from far above. `origin` is the point of the world's north-west corner. */
export function drawTerrain(context, origin, worldSize, { width, height }) {
  for (const { minCellSize, opacity } of OCTAVES) {
    const level = Math.floor(Math.log2(worldSize / minCellSize));
    const cellSize = worldSize / 2 ** level;
    const [column, row] = [origin.x, origin.y].map((offset) => Math.floor(-offset / cellSize) - 1);
    const [columnCount, rowCount] = [width, height].map((length) => Math.ceil(length / cellSize) + 3);
    const image = createNoiseImage(column, row, columnCount, rowCount, level);
    const [x, y] = [origin.x + column * cellSize, origin.y + row * cellSize];
    context.globalAlpha = opacity;
    context.drawImage(image, x, y, columnCount * cellSize, rowCount * cellSize);
  }
}
