import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import appIcon from '../../../../assets/icon.png';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { RADIUS, SIZE, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useLayout } from '../../../hooks/useLayout';

/** The frame of Sign in and Sign up. `prompt` and `link` lead from one to the other. */
export function WelcomePage({ subtitle, prompt, link, children }) {
  const { t } = useTranslation();
  const { insets } = useLayout();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.brand}>
          <Image source={appIcon} aria-hidden style={styles.icon} />
          <AppText role="heading" variant="headline" color="green">
            {t('appName')}
          </AppText>
          <AppText variant="detail" color="textMuted" align="center">
            {subtitle}
          </AppText>
        </View>
        {children}
        <View style={styles.prompt}>
          <AppText variant="detail" color="textMuted">
            {prompt}
          </AppText>
          <ActionButton variant="link" {...link} />
        </View>
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTE.card },
  content: { maxWidth: SIZE.maxSheetWidth, justifyContent: 'center', paddingHorizontal: SPACE.xxl },
  brand: { alignItems: 'center', marginBottom: SPACE.xl },
  icon: { width: 80, height: 80, marginBottom: SPACE.md, borderRadius: RADIUS.canvas },
  prompt: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
