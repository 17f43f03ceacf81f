import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../../components/common/ActionButton';
import { PageFooter } from '../../../components/common/PageFooter';
import { PageHeader } from '../../../components/common/PageHeader';
import { SidePanel } from '../../../components/common/SidePanel';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';
import { selectIsShapeValid } from '../slice/selectors';
import { AreaSummary } from './AreaSummary';
import { DetailsPage } from './DetailsPage';
import { TracingMap } from './TracingMap';

function TracingFooter({ onNext }) {
  const { t } = useTranslation('zoneEditor');
  const isShapeValid = useSelector(selectIsShapeValid);
  return (
    <PageFooter>
      <View style={styles.footerRow}>
        <AreaSummary isCompact />
        <ActionButton label={t('next')} isDisabled={!isShapeValid} onPress={onNext} style={styles.nextButton} />
      </View>
    </PageFooter>
  );
}

/**
 * The form stands beside the map on a tablet. On a phone it is a second step, so that the keyboard never hides the map.
 * The map stays mounted through both steps and a rotation, because a new one loses the camera and cannot load offline.
 */
export function ZoneEditorLayout({ title, onClose, camera, ...detailsProps }) {
  const { form, otherZones } = detailsProps;
  const { t } = useTranslation('zoneEditor');
  const { isTablet, insets } = useLayout();
  const [phoneStep, setPhoneStep] = useState('tracing');
  const isDetailsStep = !isTablet && phoneStep === 'details';
  const phoneFrameStyle = { backgroundColor: PALETTE.green, paddingLeft: insets.left, paddingRight: insets.right };

  useBackButton(isDetailsStep, () => setPhoneStep('tracing'));

  return (
    <View style={styles.screen}>
      {isTablet && (
        <SidePanel>
          <DetailsPage title={title} onClose={onClose} {...detailsProps} />
        </SidePanel>
      )}
      <View aria-hidden={isDetailsStep} collapsable={false} style={[styles.frame, !isTablet && phoneFrameStyle]}>
        {!isTablet && <PageHeader title={title} onClose={onClose} />}
        <View style={[styles.canvas, !isTablet && styles.phoneCanvas]}>
          <TracingMap otherZones={otherZones} camera={camera} />
          {!isTablet && <TracingFooter onNext={() => setPhoneStep('details')} />}
        </View>
      </View>
      {isDetailsStep && (
        <View style={StyleSheet.absoluteFill}>
          <DetailsPage
            title={t('detailsTitle')}
            shouldFocusName={form.values.name === ''}
            onBack={() => setPhoneStep('tracing')}
            {...detailsProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1 },
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: PALETTE.canvas },
  phoneCanvas: { borderTopLeftRadius: RADIUS.canvas, borderTopRightRadius: RADIUS.canvas },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  nextButton: { minWidth: '30%' },
});
