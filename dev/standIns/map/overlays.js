import { memo } from 'react';

function buildPath(vertices, projection) {
  const points = vertices.map(projection.toPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points.join('L')}`;
}

export const PolygonOverlay = memo(function PolygonOverlay({ projection, ...polygon }) {
  return (
    <path
      data-testid={`map-polygon-${polygon.id}`}
      d={[polygon.boundary, ...polygon.holes].map((ring) => `${buildPath(ring, projection)}Z`).join('')}
      fill={polygon.fillColor}
      fillRule="evenodd"
      stroke={polygon.strokeColor}
      strokeWidth={polygon.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function LineOverlay({ line, projection }) {
  return (
    <path
      data-testid={`map-line-${line.id}`}
      d={buildPath(line.vertices, projection)}
      fill="none"
      stroke={line.color}
      strokeWidth={line.width}
      strokeLinecap="round"
    />
  );
}

export const LabelOverlay = memo(function LabelOverlay({ label, projection }) {
  const { x, y } = projection.toPoint(label.coordinate);
  return (
    <div data-testid="map-label" aria-hidden style={{ ...LABEL_STYLE, left: x, top: y }}>
      {label.content}
    </div>
  );
});

const LABEL_STYLE = { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' };
