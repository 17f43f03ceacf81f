import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { resendEverything } from '../../../services/sync/resendEverything';

export function ResendCard() {
  const { t } = useTranslation('sync');
  const { confirmAction } = useDialog();
  const { showSuccess } = useToast();
  const { mutate, isPending } = useDatabaseMutation(resendEverything, {
    onSuccess: () => showSuccess(t('resend.done')),
  });

  async function promptResend() {
    const dialog = { title: t('resend.title'), message: t('resend.message'), confirmLabel: t('resend.confirm') };
    if (await confirmAction(dialog)) {
      mutate();
    }
  }

  return (
    <Surface style={styles.card}>
      <ListRow
        icon="cloud-refresh"
        label={t('resend.label')}
        description={t(isPending ? 'resend.preparing' : 'resend.description')}
        disabled={isPending}
        onPress={promptResend}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
});
