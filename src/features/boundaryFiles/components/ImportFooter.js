import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { PageFooter } from '../../../components/common/PageFooter';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProgress } from '../hooks/useProgress';
import { ProgressStatus } from './ProgressStatus';

/** Holds the progress of the save, so that an update renders neither the map nor the list. */
export function ImportFooter({ selectedRows, isSaving, onSave }) {
  const { t } = useTranslation('boundaryFiles');
  const { formatArea } = useFormatters();
  const { progressFraction, startProgress, reportProgress } = useProgress();
  const count = selectedRows.length;
  const area = formatArea(selectedRows.reduce((sum, row) => sum + row.areaHa, 0));

  function startSave() {
    startProgress();
    onSave(reportProgress);
  }

  return (
    <PageFooter>
      {count === 0 && (
        <AppText variant="detail" color="textMuted" align="center">
          {t('nothingSelected')}
        </AppText>
      )}
      {isSaving ? (
        <ProgressStatus label={t('saving', { count })} fraction={progressFraction} />
      ) : (
        <ActionButton
          label={count === 0 ? t('title') : t('save', { count, area })}
          isDisabled={count === 0}
          onPress={startSave}
        />
      )}
    </PageFooter>
  );
}
