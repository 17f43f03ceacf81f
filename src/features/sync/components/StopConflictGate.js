import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Page } from '../../../components/common/Page';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToast } from '../../../hooks/useToast';
import { findStopConflict, resolveStopConflict } from '../../../services/sync/stopConflicts';
import { useRecordLabels } from '../hooks/useRecordLabels';
import { StopVersionCard } from './StopVersionCard';

/** Covers `children`, which keep their state, until the user has chosen between the two events of a run stopped twice. */
export function StopConflictGate({ children }) {
  const { data: conflict } = useDatabaseQuery({
    queryKey: ['stopConflict'],
    tables: ['syncNotice', 'irrigationEvent'],
    queryFn: findStopConflict,
  });

  return (
    <>
      <View aria-hidden={Boolean(conflict)} collapsable={false} style={styles.app}>
        {children}
      </View>
      {conflict && <StopConflictPage key={conflict.noticeId} {...conflict} />}
    </>
  );
}

function StopConflictPage({ noticeId, ownEvent, otherEvent }) {
  const { t } = useTranslation('sync');
  const { backButton } = useAdapters();
  const { showSuccess } = useToast();
  const getRecordLabels = useRecordLabels();
  const { mutate, isPending, isSuccess } = useDatabaseMutation(resolveStopConflict, {
    onSuccess: () => showSuccess(t('stopConflict.done')),
  });

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise act on the covered screen.
    return backButton.intercept(() => {});
  }, [backButton]);

  const createAction = (label, chosenEvent) => ({
    label,
    isDisabled: isPending || isSuccess,
    onPress: () => mutate({ noticeId, chosenEvent }),
  });

  return (
    <View role="dialog" aria-modal aria-label={t('stopConflict.title')} style={StyleSheet.absoluteFill}>
      <Page title={t('stopConflict.title')}>
        <ScrollContent>
          <AppText variant="title">{getRecordLabels('irrigationEvent', ownEvent).title}</AppText>
          <AppText color="textMuted">{t('stopConflict.message')}</AppText>
          <StopVersionCard
            heading={t('stopConflict.otherDevice')}
            event={otherEvent}
            action={createAction(t('stopConflict.keepOther'), otherEvent)}
          />
          <StopVersionCard
            heading={t('stopConflict.thisDevice')}
            event={ownEvent}
            action={createAction(t('stopConflict.keepOwn'), ownEvent)}
          />
        </ScrollContent>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
