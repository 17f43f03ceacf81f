import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { FieldError } from '../../../components/common/Field';
import { Page } from '../../../components/common/Page';
import { PageFooter } from '../../../components/common/PageFooter';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { buildEventValues, parseEventValues, validateEventValues } from '../form/eventForm';
import { findPump } from '../form/pumpDefaults';
import { needsRolloverConfirmation } from '../form/saveConfirmations';
import { useEventActions } from '../hooks/useEventActions';
import { useEventSubmit } from '../hooks/useEventSubmit';
import { useRecordingForm } from '../hooks/useRecordingForm';
import { useRunActions } from '../hooks/useRunActions';
import { DurationField } from './DurationField';
import { EventNotices } from './EventNotices';
import { EventTotals } from './EventTotals';
import { OptionalRows } from './OptionalRows';
import { PumpField } from './PumpField';
import { TimeFields } from './TimeFields';
import { ZoneField } from './ZoneField';

const MAIN_FIELDS = ['pumpId', 'durationH', 'end'];

// A half-typed end reading is below the start reading, so an unconfirmed rollover gives no figures.
function getVisibleTotals(event, context) {
  if (needsRolloverConfirmation(event, context)) {
    return { volumeM3: null, cost: event.costSource === 'default' ? null : event.cost };
  }
  return { volumeM3: event.volumeM3, cost: event.cost };
}

export function EventForm({ title, context }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const scrollRef = useRef(null);
  const { deleteEvent } = useEventActions(context);
  const { cancelRun } = useRunActions();
  const { form, closeScreen } = useRecordingForm({
    context,
    buildValues: buildEventValues,
    validateValues: validateEventValues,
    saveValues: useEventSubmit(context),
  });

  const { zone, pumps, run, event: storedEvent } = context;
  const event = parseEventValues(form.values, context);
  const sectionProps = { form, event, context, pump: findPump(pumps, event.pumpId) };

  const scrollToOffset = (offsetY) => scrollRef.current.scrollTo({ y: offsetY });

  function changeZone(newZone) {
    if (event.crop === zone.crop) {
      form.setFieldValue('crop', newZone.crop ?? '');
    }
    context.selectZone(newZone);
  }

  async function removeStoredRecord() {
    if (await (run ? cancelRun(run) : deleteEvent())) {
      closeScreen();
    }
  }

  function submitForm() {
    Keyboard.dismiss();
    if (MAIN_FIELDS.some((name) => form.errors[name])) {
      scrollToOffset(0);
    }
    form.handleSubmit();
  }

  const removeAction = (run || storedEvent) && {
    icon: 'trash-can-outline',
    label: t(run ? 'cancelRun.action' : 'deleteEvent.action'),
    onPress: removeStoredRecord,
  };

  return (
    <Page background="card" title={title} action={removeAction} onClose={navigation.goBack}>
      <ScrollContent ref={scrollRef} contentStyle={styles.content}>
        <View style={styles.mainFields}>
          <ZoneField zone={zone} onChange={changeZone} />
          <PumpField form={form} pumpId={event.pumpId} pumps={pumps} zoneId={zone.id} />
          <DurationField form={form} usualDurationsH={context.usualDurationsH} />
          <TimeFields {...sectionProps} />
          <EventNotices {...sectionProps} />
        </View>
        <OptionalRows {...sectionProps} onExpand={scrollToOffset} />
      </ScrollContent>
      <PageFooter>
        {form.submitCount > 0 && !form.isValid && <FieldError message={t('editor.checkFields')} />}
        <View style={[styles.footer, isTablet && styles.footerRow]}>
          <EventTotals {...getVisibleTotals(event, context)} areaHa={zone.areaHa} />
          <ActionButton label={t('editor.save')} onPress={submitForm} style={isTablet && styles.saveButton} />
        </View>
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: SPACE.sm },
  mainFields: { gap: SPACE.md, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.md },
  footerRow: { flexDirection: 'row' },
  saveButton: { flex: 1 },
});
