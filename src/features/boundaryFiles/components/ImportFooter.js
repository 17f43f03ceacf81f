import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { PageFooter } from '../../../components/common/PageFooter';
import { useFormatters } from '../../../hooks/useFormatters';
import { ProgressStatus } from './ProgressStatus';

export function ImportFooter({ selectedRows, isSaving, progressFraction, onSave }) {
  const { t } = useTranslation('boundaryFiles');
  const { formatArea } = useFormatters();
  const count = selectedRows.length;
  const area = formatArea(selectedRows.reduce((sum, row) => sum + row.areaHa, 0));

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
          onPress={onSave}
        />
      )}
    </PageFooter>
  );
}
