import { formatCell, getCostNote } from './tableText';

/** Lists the headline figures of a report, as `{ id, label, text, unit, change, note }`, for the screen and the PDF. */
export function listSummaryFigures({ total, landWatered }, { t, formatters }) {
  const { formatDepth, formatFixed, formatMoney, formatVolumeNumber } = formatters;
  const figures = [
    { id: 'volume', unit: 'm³', ...formatCell(total, 'volumeM3', formatVolumeNumber) },
    { id: 'depth', unit: 'mm', ...formatCell(total, 'depthMm', (depthMm) => formatFixed(depthMm, 1)) },
    { id: 'cost', note: getCostNote(total, t), ...formatCell(total, 'cost', formatMoney) },
    landWatered && {
      id: 'landWatered',
      unit: 'ha',
      text: formatFixed(landWatered.areaHa, 2),
      note: t('summary.landWateredNote', { depth: formatDepth(landWatered.depthMm) }),
    },
  ];
  return figures.filter(Boolean).map((figure) => ({
    ...figure,
    label: t(`summary.${figure.id}`),
    change: figure.change && figure.unit ? `${figure.change} ${figure.unit}` : figure.change,
  }));
}

/** Lists the sentences that say how a statement was counted, for the screen and the CSV. */
export function listStatementNotes({ pump, waterSource, openingM3, columns, range }, { t, formatters }) {
  const opening = { volume: formatters.formatVolume(openingM3), date: formatters.formatDate(range.start) };
  const notes = [
    t('statement.notes.counting', { timeZone: formatters.timeZone }),
    t('statement.notes.calculated'),
    openingM3 > 0 && t('statement.notes.opening', opening),
    pump && columns.includes('remainingM3') && t('statement.notes.sharedAllocation', { name: waterSource.name }),
  ];
  return notes.filter(Boolean);
}
