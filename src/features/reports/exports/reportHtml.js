import { listSummaryFigures } from '../summaryText';
import { formatReportTable } from '../tableText';
import { html } from './html';
import { renderChart, renderZoneMap } from './pdfFigures';
import { PDF_STYLES } from './pdfStyles';

const renderNote = (text) => text && html`<small>${text}</small>`;

function describeFilters(filters, filterOptions, t) {
  const descriptions = Object.entries(filterOptions).map(([name, options]) => {
    const labels = options.filter(({ value }) => filters[name].includes(value)).map(({ label }) => label);
    return filters[name].length === 0
      ? t(`filters.${name}.all`)
      : `${t(`filters.${name}.title`)}: ${labels.join(', ')}`;
  });
  return descriptions.join(' · ');
}

function renderSummaryFigure({ label, text, unit, change, note }, t) {
  return html`<div>
    <strong>${text} ${unit}</strong> ${label} ${renderNote(change && t('summary.change', { change }))}
    ${renderNote(note)}
  </div>`;
}

function renderRow({ name, note, cells }) {
  return html`<tr>
    <th>${name}${renderNote(note)}</th>
    ${cells.map(({ text, change }) => html`<td>${text}${renderNote(change)}</td>`)}
  </tr>`;
}

// The total is not in a tfoot, which would repeat on every page.
function renderTable({ nameHeading, columns, rows, total }) {
  return html`<table>
    <thead>
      <tr>
        <th>${nameHeading}</th>
        ${columns.map(({ heading }) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${[...rows, total].map(renderRow)}
    </tbody>
  </table>`;
}

/** Returns the page that expo-print turns into the PDF. `zones` are the report's; `filterOptions` name its filters. */
export function buildReportHtml({ report, zones, filterOptions, createdAt }, context) {
  const { t, formatters, farm } = context;
  const title = `${t(`pdf.titles.${report.groupBy}`)} · ${formatters.formatDateRange(report.filters)}`;
  const footnote = t('pdf.footnote', {
    timeZone: farm.timeZone,
    currency: farm.currency,
    date: formatters.formatDate(createdAt),
  });
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${farm.name} · ${title}</title>
        ${PDF_STYLES}
      </head>
      <body>
        <header>
          <h1>${farm.name}</h1>
          <h2>${title}</h2>
          <p>${describeFilters(report.filters, filterOptions, t)}</p>
          ${renderNote(footnote)}
        </header>
        <section class="summary">
          ${listSummaryFigures(report, context).map((figure) => renderSummaryFigure(figure, t))}
        </section>
        ${renderChart(report, context)}
        <section>${renderTable(formatReportTable(report, context))}</section>
        ${zones.length > 0 && renderZoneMap(zones, context)}
      </body>
    </html>`.markup;
}
