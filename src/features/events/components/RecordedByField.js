import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';

export function RecordedByField({ form }) {
  const { t } = useTranslation('events');
  return (
    <FormTextField
      form={form}
      name="recordedBy"
      label={t('notes.recordedBy')}
      isOptional
      autoCapitalize="words"
      autoComplete="name"
    />
  );
}
