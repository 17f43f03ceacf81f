import { useTranslation } from 'react-i18next';
import { FormPage } from '../../../components/common/FormPage';
import { Notice } from '../../../components/common/Notice';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function AccountDeletionScreen({ navigation }) {
  const { t } = useTranslation('auth', { keyPrefix: 'deleteAccount' });
  const { user, deleteAccount } = useSession();
  const { confirmAction } = useDialog();
  const { showSuccess } = useToast();

  const form = useCredentialsForm({ password: '' }, async ({ password }) => {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount({ password });
      showSuccess(t('done'));
    }
  });

  return (
    <FormPage
      title={t('title')}
      onClose={navigation.goBack}
      footer={<SubmitButton form={form} variant="danger" label={t('title')} />}
    >
      <Notice tone="error" icon="alert-outline" message={t('warning', { email: user.email })} />
      <PasswordField form={form} />
    </FormPage>
  );
}
