import { listChangedFields } from '../../domain/eventHistory';
import { VOLUME_DECIMALS } from '../../domain/eventTotals';

const READING_DECIMALS = 6;

/** Returns `formatField(field, value)` for the VERSION_FIELDS. Names are blank until `namesById` loads. */
export function createFieldFormatter({ formatters, t, namesById }) {
  const formatName = (id) => (namesById ? (namesById[id] ?? t('unknownName')) : '');
  const formatInstant = (instant) => `${formatters.formatDate(instant)}, ${formatters.formatTime(instant)}`;
  const formatReading = (reading) => formatters.formatNumber(reading, READING_DECIMALS);

  const formatsByField = {
    zoneId: formatName,
    pumpId: formatName,
    start: formatInstant,
    end: formatInstant,
    durationH: formatters.formatDuration,
    volumeM3: (volumeM3) => `${formatters.formatNumber(volumeM3, VOLUME_DECIMALS)} m³`,
    volumeSource: (source) => t(`volumeSources.${source}`),
    flowRateM3h: (flowRateM3h) => formatters.formatFlowRate({ flowRateM3h, flowUnit: 'cubicMetersPerHour' }),
    startMeterReading: formatReading,
    endMeterReading: formatReading,
    meterFactorM3: formatters.formatVolume,
    cost: formatters.formatMoney,
    costSource: (source) => t(`costSources.${source}`),
    costPerHour: (rate) => `${formatters.formatMoney(rate)}/h`,
    defaultCostPerM3: (rate) => `${formatters.formatMoneyRate(rate)}/m³`,
    waterSourceId: formatName,
    crop: String,
    recordedBy: String,
    notes: String,
    photoId: () => t('history.photoPresent'),
  };

  return (field, value) => (value === null || value === '' ? t('none') : formatsByField[field](value));
}

/** Returns `{ label, previousText, text }` for each field that differs between two versions of an event. */
export function describeChanges(previousVersion, version, { formatField, t }) {
  return listChangedFields(previousVersion, version).map((field) => {
    const isPhotoReplaced = field === 'photoId' && previousVersion.photoId !== null && version.photoId !== null;
    return {
      label: t(`fields.${field}`),
      previousText: formatField(field, previousVersion[field]),
      text: isPhotoReplaced ? t('history.photoReplaced') : formatField(field, version[field]),
    };
  });
}
