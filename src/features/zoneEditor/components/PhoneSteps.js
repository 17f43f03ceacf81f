import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../../components/common/ActionButton';
import { Page } from '../../../components/common/Page';
import { PageFooter } from '../../../components/common/PageFooter';
import { SPACE } from '../../../constants/metrics';
import { useBackButton } from '../../../hooks/useBackButton';
import { selectIsShapeValid } from '../slice/selectors';
import { AreaSummary } from './AreaSummary';
import { DetailsPage } from './DetailsPage';
import { TracingMap } from './TracingMap';

/** Trace, then name, so that the keyboard never hides the map. The map stays mounted under the form to keep its camera. */
export function PhoneSteps({ title, onClose, camera, ...detailsProps }) {
  const { form, otherZones } = detailsProps;
  const { t } = useTranslation('zoneEditor');
  const isShapeValid = useSelector(selectIsShapeValid);
  const [isDetailsStep, setIsDetailsStep] = useState(false);

  useBackButton(isDetailsStep, () => setIsDetailsStep(false));

  return (
    <View style={styles.step}>
      <View aria-hidden={isDetailsStep} collapsable={false} style={styles.step}>
        <Page title={title} onClose={onClose}>
          <TracingMap otherZones={otherZones} camera={camera} />
          <PageFooter>
            <View style={styles.footerRow}>
              <AreaSummary isCompact />
              <ActionButton
                label={t('next')}
                isDisabled={!isShapeValid}
                onPress={() => setIsDetailsStep(true)}
                style={styles.nextButton}
              />
            </View>
          </PageFooter>
        </Page>
      </View>
      {isDetailsStep && (
        <View style={StyleSheet.absoluteFill}>
          <DetailsPage
            title={t('detailsTitle')}
            shouldFocusName={form.values.name === ''}
            onBack={() => setIsDetailsStep(false)}
            {...detailsProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  nextButton: { minWidth: '30%' },
});
