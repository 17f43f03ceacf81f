import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { CheckRow } from '../../../components/common/CheckRow';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormPage } from '../../../components/common/FormPage';
import { IconTile } from '../../../components/common/IconTile';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { saveAssignments } from '../../../services/database/zonePumpRepository';
import { useActiveRuns } from '../../events/hooks/useActiveRuns';
import { useZone } from '../../zones/hooks/useZones';
import { describePump } from '../describePump';
import { usePumps, useZonePumps } from '../hooks/usePumps';

export function AssignPumpsScreen({ navigation, route }) {
  const { t } = useTranslation('pumps');
  const { zoneId } = route.params;
  const { showError, showSuccess } = useToast();
  const queries = [useZone(zoneId), usePumps(), useZonePumps(zoneId), useActiveRuns()];
  const [zone, pumps = [], assignedPumps = [], runs = []] = queries.map((query) => query.data);
  const activePumps = pumps.filter((pump) => pump.status === 'active');

  // Only the user's own choices are state. So a pump that Pump Editor adds for this zone appears ticked.
  const [choicesByPumpId, setChoicesByPumpId] = useState({});
  const isAssigned = (pump) => assignedPumps.some(({ id }) => id === pump.id);
  const isChecked = (pump) => choicesByPumpId[pump.id] ?? isAssigned(pump);
  const changes = activePumps
    .filter((pump) => isChecked(pump) !== isAssigned(pump))
    .map((pump) => ({ zoneId, pumpId: pump.id, isAssigned: isChecked(pump) }));

  const closeEditor = useCloseEditor(changes.length > 0);
  const { mutate, isPending, isSuccess } = useDatabaseMutation(saveAssignments, {
    isExpectedError: isConflictError,
    onError: (error) => isConflictError(error) && showError(t('errors.hasActiveRun')),
    onSuccess() {
      showSuccess(t('assign.saved'));
      closeEditor();
    },
  });

  const pageProps = { title: t('assign.title'), onClose: navigation.goBack };
  const addAction = { icon: 'plus', label: t('add'), onPress: () => navigation.navigate('PumpEditor', { zoneId }) };

  if (!queries.every((query) => query.isSuccess)) {
    return (
      <Page background="card" {...pageProps}>
        <QueryFallback queries={queries} />
      </Page>
    );
  }
  if (activePumps.length === 0) {
    return (
      <FormPage footer={<ActionButton {...addAction} />} {...pageProps}>
        <EmptyState icon="water-pump" title={t('empty.title')} message={t('empty.message')} />
      </FormPage>
    );
  }
  return (
    <FormPage
      footer={
        <ActionButton label={t('actions.save')} isBusy={isPending || isSuccess} onPress={() => mutate(changes)} />
      }
      {...pageProps}
    >
      {zone && <AppText variant="bodyStrong">{t('assign.question', { zoneName: zone.name })}</AppText>}
      <View>
        {activePumps.map((pump) => (
          <PumpCheckRow
            key={pump.id}
            pump={pump}
            isChecked={isChecked(pump)}
            isRunning={runs.some((run) => run.zoneId === zoneId && run.pumpId === pump.id)}
            onPress={() => setChoicesByPumpId({ ...choicesByPumpId, [pump.id]: !isChecked(pump) })}
          />
        ))}
      </View>
      <ActionButton variant="outline" {...addAction} />
    </FormPage>
  );
}

function PumpCheckRow({ pump, isChecked, isRunning, onPress }) {
  const { t } = useTranslation('pumps');
  const formatters = useFormatters();
  const isLocked = isRunning && isChecked;
  return (
    <CheckRow
      hasDivider
      leading={<IconTile name="water-pump" tone={isRunning ? 'water' : 'green'} />}
      label={pump.name}
      description={isLocked ? t('assign.running') : describePump(pump, formatters)}
      isChecked={isChecked}
      disabled={isLocked}
      onPress={onPress}
    />
  );
}
