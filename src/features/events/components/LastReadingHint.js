import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { formatDecimalInput } from '../../../domain/numbers';
import { useFormatters } from '../../../hooks/useFormatters';

export function LastReadingHint({ pump }) {
  const { t } = useTranslation('events');
  const { decimalSeparator, formatDayAndTime } = useFormatters();
  if (!pump?.lastReading) {
    return null;
  }
  const { reading, readAt, isOutdated } = pump.lastReading;
  const params = { reading: formatDecimalInput(reading, decimalSeparator), time: formatDayAndTime(readAt) };
  return (
    <AppText variant="detail" color={isOutdated ? 'warning' : 'textMuted'}>
      {t(isOutdated ? 'meter.outdatedReading' : 'meter.lastReading', params)}
    </AppText>
  );
}
