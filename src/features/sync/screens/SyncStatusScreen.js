import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Page } from '../../../components/common/Page';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { deleteNotices } from '../../../services/database/syncNoticeRepository';
import { NoticeCard } from '../components/NoticeCard';
import { RejectedRecordCard } from '../components/RejectedRecordCard';
import { ResendCard } from '../components/ResendCard';
import { SyncOverview } from '../components/SyncOverview';
import { useRecordLabels } from '../hooks/useRecordLabels';
import { useSyncStatus } from '../hooks/useSyncStatus';

// The lists are not virtualized. Further cards appear as these are resolved.
const MAX_CARD_COUNT = 30;

export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const getRecordLabels = useRecordLabels();
  const { mutate: dismissNotices } = useDatabaseMutation(deleteNotices);
  const { rejectedChanges, notices, isClockWrong, clockOffsetMs } = status;

  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      <ScrollContent>
        <SyncOverview status={status} />

        {rejectedChanges.length > 0 && <SectionHeading title={t('rejected.heading')} detail={t('rejected.detail')} />}
        {rejectedChanges.slice(0, MAX_CARD_COUNT).map((change) => (
          <RejectedRecordCard
            key={change.changeId}
            change={change}
            labels={getRecordLabels(change.table, change.record)}
            isClockAhead={isClockWrong && clockOffsetMs > 0}
          />
        ))}
        <OverflowCount totalCount={rejectedChanges.length} />

        {notices.length > 0 && (
          <SectionHeading
            title={t('notices.heading')}
            action={{ label: t('notices.dismissAll'), onPress: () => dismissNotices(notices.map(({ id }) => id)) }}
          />
        )}
        {notices.slice(0, MAX_CARD_COUNT).map((notice) => (
          <NoticeCard
            key={notice.id}
            notice={notice}
            labels={getRecordLabels(notice.table, notice.serverRecord)}
            onDismiss={() => dismissNotices([notice.id])}
          />
        ))}
        <OverflowCount totalCount={notices.length} />

        <ResendCard />
      </ScrollContent>
    </Page>
  );
}

function OverflowCount({ totalCount }) {
  const { t } = useTranslation('sync');
  if (totalCount <= MAX_CARD_COUNT) {
    return null;
  }
  return (
    <AppText variant="detail" color="textMuted" align="center">
      {t('overflowCount', { count: totalCount - MAX_CARD_COUNT })}
    </AppText>
  );
}
