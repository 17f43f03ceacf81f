import { findLabelPosition } from '../../../domain/geometry/labelPosition';
import { buildOutlinePaths, createOutlineProjection } from '../../../domain/geometry/outline';
import { listChartRows } from '../../../domain/reports/report';
import { getRowName } from '../tableText';
import { html } from './html';

const MAX_BAR_COUNT = 15;

const MAP_WIDTH = 690;
const MIN_MAP_HEIGHT = 240;
const MAX_MAP_HEIGHT = 860;
const MAP_HEIGHT_PER_ZONE_ROW = 50;

function renderLegend({ filters, comparisonRange }, { formatDateRange }) {
  return html`<small class="legend"><span class="current"></span> ${formatDateRange(filters)}</small>
    <small class="legend"><span class="previous"></span> ${formatDateRange(comparisonRange)}</small>`;
}

/** Draws horizontal bars, which leave room for long names. Beyond MAX_BAR_COUNT names it keeps the largest. */
export function renderChart(report, context) {
  const { t, formatters } = context;
  const { rows: orderedRows, isRanked } = listChartRows(report, MAX_BAR_COUNT);
  const rows = isRanked ? orderedRows.slice(0, MAX_BAR_COUNT) : orderedRows;
  const maxVolumeM3 = Math.max(...rows.flatMap((row) => [row.volumeM3, row.previous?.volumeM3 ?? 0]));

  const renderBar = (series, { volumeM3 }) =>
    html`<div class="bar">
      <span class="${series}" style="width: ${(volumeM3 / maxVolumeM3) * 100}%"></span>
      ${formatters.formatVolumeNumber(volumeM3)}
    </div>`;
  const renderRow = (row) =>
    html`<div>${getRowName(report.groupBy, row, context)}</div>
      <div>${renderBar('current', row)}${row.previous && renderBar('previous', row.previous)}</div>`;

  return html`<section>
    <h2>${t(`chart.titles.${report.groupBy}`)} (m³)</h2>
    ${isRanked && html`<small>${t('chart.largest', { shownCount: rows.length, totalCount: report.rows.length })}</small>`}
    ${report.comparisonRange && renderLegend(report, formatters)}
    <div class="bars">${rows.map(renderRow)}</div>
  </section>`;
}

/** Draws the outlines of `zones` on one scale, numbered, above a list of their names. */
export function renderZoneMap(zones, context) {
  const preferredHeight = Math.round(MAP_HEIGHT_PER_ZONE_ROW * Math.sqrt(zones.length));
  const box = {
    width: MAP_WIDTH,
    height: Math.min(Math.max(preferredHeight, MIN_MAP_HEIGHT), MAX_MAP_HEIGHT),
    padding: 12,
  };
  const projectVertex = createOutlineProjection(zones, box);

  function renderNumber(zone, index) {
    const [x, y] = projectVertex(findLabelPosition(zone));
    return html`<text x="${x}" y="${y}">${index + 1}</text>`;
  }

  const renderListItem = (zone) =>
    html`<li>${getRowName('zone', zone, context)} · ${context.formatters.formatArea(zone.areaHa)}</li>`;

  return html`<section>
    <figure>
      <h2>${context.t('pdf.zones')}</h2>
      <svg viewBox="0 0 ${box.width} ${box.height}">
        ${buildOutlinePaths(zones, box).map((path) => html`<path d="${path}" />`)} ${zones.map(renderNumber)}
      </svg>
    </figure>
    <ol>
      ${zones.map(renderListItem)}
    </ol>
  </section>`;
}
