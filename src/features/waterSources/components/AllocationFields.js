import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { TextField } from '../../../components/common/TextField';
import { SPACE } from '../../../constants/metrics';
import { getSeasonRangeByYear } from '../../../domain/seasons';
import { useDialog } from '../../../hooks/useDialog';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { addSeason, getAllocationErrorKey } from '../waterSourceFormValues';

/** Lists the start years that can be added, newest first: the gaps between `years`, and one beyond each end. */
function listUnusedYears(years) {
  const newestYear = Math.max(...years) + 1;
  const yearCount = newestYear - Math.min(...years) + 2;
  return Array.from({ length: yearCount }, (_, index) => newestYear - index).filter((year) => !years.includes(year));
}

export function AllocationFields({ form }) {
  const { t } = useTranslation('waterSources');
  const { seasonStartMonth, timeZone } = useFarm();
  const { formatDateRange } = useFormatters();
  const { chooseOption } = useDialog();
  const { allocations } = form.values;

  const formatSeason = (seasonStartYear) =>
    formatDateRange(getSeasonRangeByYear({ seasonStartYear, seasonStartMonth, timeZone }));

  async function chooseSeason() {
    const years = listUnusedYears(allocations.map((allocation) => allocation.seasonStartYear));
    const year = await chooseOption({
      title: t('editor.addSeason'),
      options: years.map((value) => ({ value, label: formatSeason(value) })),
    });
    if (year !== null) {
      form.setFieldValue('allocations', addSeason(allocations, year));
    }
  }

  return (
    <View style={styles.section}>
      <View>
        <SectionHeading title={t('editor.allocations')} />
        <AppText variant="detail" color="textMuted">
          {t('editor.allocationsHint')}
        </AppText>
      </View>
      {allocations.map(({ seasonStartYear, volumeMl }, index) => (
        <TextField
          key={seasonStartYear}
          label={t('editor.season', { dates: formatSeason(seasonStartYear) })}
          unit="ML"
          inputMode="decimal"
          value={volumeMl}
          placeholder={allocations.slice(0, index).findLast((earlier) => earlier.volumeMl !== '')?.volumeMl}
          error={form.submitCount > 0 ? form.errors[getAllocationErrorKey(seasonStartYear)] : undefined}
          onChangeText={(text) => form.setFieldValue(`allocations.${index}.volumeMl`, text)}
        />
      ))}
      <ActionButton
        variant="link"
        icon="plus"
        label={t('editor.addSeason')}
        onPress={chooseSeason}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
});
