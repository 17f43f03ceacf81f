import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormPage } from '../../../components/common/FormPage';
import { getCurrencyExponent } from '../../../domain/money';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDialog } from '../../../hooks/useDialog';
import { useFarm } from '../../../hooks/useFarm';
import { hasRecordedAmounts } from '../../../services/database/farmRepository';
import { FarmFields } from '../components/FarmFields';
import { useFarmForm } from '../hooks/useFarmForm';
import { useSaveFarm } from '../hooks/useSaveFarm';

export function FarmEditorScreen({ navigation }) {
  const { t } = useTranslation('farm');
  const farm = useFarm();
  const database = useDatabase();
  const { confirmAction } = useDialog();
  const saveFarm = useSaveFarm();
  const form = useFarmForm(farm, submitFarm);
  const closeEditor = useCloseEditor(form.dirty);

  async function confirmCurrency(currency, setFieldError) {
    if (currency === farm.currency) {
      return true;
    }
    const currencies = { currency, previousCurrency: farm.currency };
    if (getCurrencyExponent(currency) !== getCurrencyExponent(farm.currency) && (await hasRecordedAmounts(database))) {
      setFieldError('currency', t('errors.exponentDiffers', currencies));
      return false;
    }
    return confirmAction({
      title: t('currencyChange.title', currencies),
      message: t('currencyChange.message', currencies),
      confirmLabel: t('currencyChange.confirm'),
    });
  }

  async function submitFarm(farmFields, { setFieldError }) {
    if (await confirmCurrency(farmFields.currency, setFieldError)) {
      saveFarm.mutate(farmFields, { onSuccess: closeEditor });
    }
  }

  return (
    <FormPage
      title={t('editor.title')}
      onClose={navigation.goBack}
      footer={
        <ActionButton
          label={t('setup.action')}
          isBusy={form.isSubmitting || saveFarm.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <FarmFields form={form} />
    </FormPage>
  );
}
