import { useTranslation } from 'react-i18next';

/** Returns `{ icon, color, label }` for each mark that stands beside an event's title. */
export function useEventMarks(event) {
  const { t } = useTranslation('log');
  return [
    event.volumeSource === 'meter' && { icon: 'counter', color: 'water', label: t('marks.metered') },
    event.photoId !== null && { icon: 'image-outline', color: 'textMuted', label: t('marks.photo') },
  ].filter(Boolean);
}
