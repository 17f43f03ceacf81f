import { useTranslation } from 'react-i18next';
import { Surface } from '../../../components/common/Surface';
import { buildEventHistory } from '../../../domain/eventHistory';
import { useDialog } from '../../../hooks/useDialog';
import { describeChanges } from '../fieldFormats';
import { useEventRestore } from '../hooks/useEventRestore';
import { useFieldFormatter } from '../hooks/useFieldFormatter';
import { HistoryEntry } from './HistoryEntry';

export function HistoryList({ event, revisions }) {
  const { t } = useTranslation('log');
  const { confirmAction } = useDialog();
  const restore = useEventRestore();
  const entries = buildEventHistory(revisions, event);
  const formatField = useFieldFormatter([event, ...entries.map(({ version }) => version)]);

  async function confirmRestore(version) {
    const changeLines = describeChanges(event, version, { formatField, t }).map(
      ({ label, previousText, text }) => `${label}: ${previousText} → ${text}`,
    );
    const isConfirmed = await confirmAction({
      title: t('restore.title'),
      message: [t('restore.message'), '', ...changeLines].join('\n'),
      confirmLabel: t('restore.confirm'),
    });
    if (isConfirmed) {
      restore.mutate(version);
    }
  }

  return (
    <Surface role="list" aria-label={t('history.title')}>
      {entries.map((entry, index) => (
        <HistoryEntry
          key={entry.changeId}
          entry={entry}
          isLast={index === entries.length - 1}
          formatField={formatField}
          onRestore={() => confirmRestore(entry.version)}
        />
      ))}
    </Surface>
  );
}
