import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Page } from '../../../components/common/Page';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useSignOutPrompt } from '../hooks/useSignOutPrompt';

export function FirstSyncScreen({ pulledRowCount, hasFailed, retry }) {
  const { t } = useTranslation('auth');
  const promptSignOut = useSignOutPrompt();

  return (
    <Page
      title={t('appName')}
      icon="water"
      action={{ icon: 'logout', label: t('signOut.action'), onPress: promptSignOut }}
    >
      <ScrollContent contentStyle={styles.content}>
        {hasFailed ? (
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title={t('firstSync.failedTitle')}
            message={t('firstSync.failedMessage')}
            action={{ label: t('actions.retry'), onPress: () => retry() }}
          />
        ) : (
          <View>
            <EmptyState
              icon="cloud-download-outline"
              title={t('firstSync.title')}
              message={t('firstSync.progress', { count: pulledRowCount })}
            />
            <LoadingState />
          </View>
        )}
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
