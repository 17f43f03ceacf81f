import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function PageHeader({ title, icon, onBack, onClose, action }) {
  const { t } = useTranslation();
  const { insets } = useLayout();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.side}>
        {onBack && <IconButton variant="header" icon="arrow-left" label={t('actions.back')} onPress={() => onBack()} />}
        {onClose && <IconButton variant="header" icon="close" label={t('actions.close')} onPress={() => onClose()} />}
      </View>
      <View style={styles.center}>
        {icon && <Icon name={icon} color="textInverse" />}
        <AppText
          role="heading"
          variant="title"
          color="textInverse"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.side}>{action && <IconButton variant="header" {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  side: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  title: { flexShrink: 1 },
});
