import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { PageFooter } from '../../../components/common/PageFooter';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { ProgressStatus } from './ProgressStatus';
import { SkippedParcelsNotice } from './SkippedParcelsNotice';

const ICONS_BY_FORMAT = { kml: 'earth', shapefile: 'folder-zip-outline', geojson: 'code-json' };
const ALL_SKIPPED_ERROR = { code: 'allSkipped', params: {} };

function FormatList() {
  const { t } = useTranslation('boundaryFiles');
  return (
    <Surface style={styles.formatList}>
      {Object.entries(ICONS_BY_FORMAT).map(([format, icon]) => (
        <View key={format} style={styles.format}>
          <IconTile name={icon} />
          <View style={styles.formatText}>
            <AppText variant="bodyStrong">{t(`formats.${format}.label`)}</AppText>
            <AppText variant="detail" color="textMuted">
              {t(`formats.${format}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </Surface>
  );
}

/** `file` is the result of useBoundaryFile while it has no candidates. */
export function FileChooser({ file }) {
  const { t } = useTranslation('boundaryFiles');
  const { fileName, content } = file;
  const error = file.error ?? (content && ALL_SKIPPED_ERROR);

  return (
    <>
      <ScrollContent contentStyle={styles.content}>
        {error ? (
          <View role="alert" aria-live="polite">
            <EmptyState
              icon="file-alert-outline"
              tone="error"
              title={t('chooser.fileFailed')}
              message={t(`fileErrors.${error.code}`, error.params)}
              style={styles.heading}
            />
          </View>
        ) : (
          <EmptyState
            icon="file-import-outline"
            title={t('chooser.title')}
            message={t('chooser.message')}
            style={styles.heading}
          />
        )}
        {content ? <SkippedParcelsNotice skippedParcels={content.skippedParcels} /> : <FormatList />}
      </ScrollContent>
      <PageFooter>
        {Boolean(error && fileName) && (
          <AppText variant="detail" color="textMuted" align="center" numberOfLines={2}>
            {t('chooser.chosenFile', { fileName })}
          </AppText>
        )}
        {file.isReading ? (
          <ProgressStatus label={t('chooser.reading', { fileName })} fraction={file.progressFraction} />
        ) : (
          <ActionButton
            icon="folder-open-outline"
            label={t(error ? 'chooser.chooseAnother' : 'chooser.choose')}
            onPress={file.chooseFile}
          />
        )}
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  heading: { flexGrow: 0, paddingHorizontal: SPACE.sm, paddingTop: 0 },
  formatList: { gap: SPACE.lg },
  format: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  formatText: { flex: 1 },
});
