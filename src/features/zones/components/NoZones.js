import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { RunningBanners } from '../../events/components/RunningBanners';
import { DraftNotice } from '../../zoneEditor/components/DraftNotice';

// On a shorter phone, the icon would push the title behind the tab bar.
const MIN_HEIGHT_FOR_ICON = 720;

/** The zone list's empty state. It takes EmptyState's `message` and `action`. */
export function NoZones({ message, action }) {
  const { t } = useTranslation('zones');
  const navigation = useNavigation();
  const { isTablet, isShort, height } = useLayout();
  const isCompact = isTablet ? isShort : height < MIN_HEIGHT_FOR_ICON;
  return (
    <ScrollContent>
      <DraftNotice />
      <RunningBanners />
      <View style={styles.center}>
        {isCompact ? (
          <View style={styles.compact}>
            <AppText variant="bodyStrong" align="center">
              {t('empty.title')}
            </AppText>
            {action && <ActionButton {...action} />}
          </View>
        ) : (
          <EmptyState
            icon="vector-polygon"
            title={t('empty.title')}
            message={message}
            action={action}
            style={styles.emptyState}
          />
        )}
        <ActionButton variant="link" label={t('empty.import')} onPress={() => navigation.navigate('BoundaryImport')} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
  compact: { gap: SPACE.md },
  emptyState: { flexGrow: 0, paddingVertical: SPACE.xs },
});
