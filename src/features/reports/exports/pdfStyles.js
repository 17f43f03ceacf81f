import { PALETTE } from '../../../constants/palette';
import { html } from './html';

export const PDF_STYLES = html`<style>
  @page {
    margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${PALETTE.textMuted};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      9pt/1.35 Inter,
      -apple-system,
      Roboto,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${PALETTE.text};
    overflow-wrap: break-word;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${PALETTE.green};
  }
  h1 {
    font-size: 18pt;
    color: ${PALETTE.greenDark};
  }
  h2 {
    margin-bottom: 4pt;
    font-size: 11pt;
  }
  section {
    margin-top: 12pt;
  }
  small {
    display: block;
    font-size: 7.5pt;
    font-weight: 400;
    color: ${PALETTE.textMuted};
  }
  figure,
  tr {
    break-inside: avoid;
  }

  .summary {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt;
  }
  .summary div {
    flex: 1;
    padding: 7pt 9pt;
    border-radius: 6pt;
    background: ${PALETTE.canvas};
  }
  .summary strong {
    display: block;
    font-size: 14pt;
    white-space: nowrap;
  }

  .bars {
    display: grid;
    grid-template-columns: fit-content(30%) 1fr;
    gap: 3pt 8pt;
    align-items: center;
    margin-top: 4pt;
  }
  .bar {
    margin-right: 56pt;
    font-size: 7.5pt;
    white-space: nowrap;
  }
  .bar span,
  .legend span {
    display: inline-block;
    height: 8pt;
    margin-right: 2pt;
    vertical-align: middle;
    border-radius: 0 2pt 2pt 0;
  }
  .legend span {
    width: 8pt;
  }
  .current {
    background: ${PALETTE.waterChart};
  }
  .previous {
    background: ${PALETTE.comparisonChart};
  }

  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 4pt;
    text-align: right;
    vertical-align: top;
    border-bottom: 0.5pt solid ${PALETTE.disabled};
  }
  td {
    white-space: nowrap;
  }
  th:first-child {
    width: 26%;
    min-width: 70pt;
    text-align: left;
    overflow-wrap: anywhere;
  }
  thead th {
    font-size: 7.5pt;
    vertical-align: bottom;
    color: ${PALETTE.textMuted};
  }
  tbody tr:last-child {
    font-weight: 700;
    background: ${PALETTE.greenTint};
  }

  svg {
    display: block;
    width: 100%;
    border-radius: 6pt;
    background: ${PALETTE.canvas};
  }
  path {
    fill: ${PALETTE.zoneFill};
    fill-rule: evenodd;
    stroke: ${PALETTE.green};
    stroke-linejoin: round;
  }
  text {
    font-size: 10px;
    font-weight: 700;
    text-anchor: middle;
    dominant-baseline: central;
  }
  ol {
    margin-top: 6pt;
    padding: 0;
    columns: 3;
    list-style-position: inside;
    font-size: 7.5pt;
  }
  li {
    break-inside: avoid;
  }
</style>`;
