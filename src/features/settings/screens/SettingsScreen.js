import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../../components/common/Page';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { SyncSummaryCard } from '../../sync/components/SyncSummaryCard';
import { AccountSection } from '../components/AccountSection';
import { DeviceUserRow } from '../components/DeviceUserRow';
import { FarmSection } from '../components/FarmSection';
import { LanguageRow } from '../components/LanguageRow';
import { SettingsSection } from '../components/SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { isTablet } = useLayout();
  const columnStyle = [styles.stack, isTablet && styles.column];

  return (
    <Page title={t('tabs.settings')} icon="cog">
      <ScrollContent contentStyle={[styles.stack, styles.content]}>
        <SyncSummaryCard />
        <View style={[styles.stack, isTablet && styles.row]}>
          <View style={columnStyle}>
            <FarmSection />
            <SettingsSection title={t('sections.device')}>
              <DeviceUserRow />
              <LanguageRow />
            </SettingsSection>
          </View>
          <View style={columnStyle}>
            <AccountSection />
          </View>
        </View>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 1000 },
  stack: { gap: SPACE.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
