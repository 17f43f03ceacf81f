import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDialog } from '../../../hooks/useDialog';
import { listZonesById } from '../../../services/database/reportQueries';
import { buildEventCsv } from '../exports/eventCsv';
import { buildReportCsv } from '../exports/reportCsv';
import { buildReportHtml } from '../exports/reportHtml';
import { useFilterOptions } from './useFilterOptions';
import { useShareMutation } from './useShareMutation';
import { useTextContext } from './useTextContext';

const ICONS_BY_EXPORT = {
  table: 'table',
  pdf: 'file-pdf-box',
  events: 'format-list-bulleted',
  statement: 'file-document-outline',
};

/**
 * Returns `chooseExport`, which asks what to export from `report` and shares it, `isExporting`, and `progressFraction`,
 * which is `null` except while the event CSV is being built.
 */
export function useReportExport(report) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useNavigation();
  const database = useDatabase();
  const filterOptions = useFilterOptions();
  const { chooseOption } = useDialog();
  const [progressFraction, setProgressFraction] = useState(null);

  async function renderProgress(fraction) {
    setProgressFraction(fraction);
    await new Promise((resolve) => setTimeout(resolve));
  }

  async function exportEvents() {
    try {
      await renderProgress(0);
      return await buildEventCsv(database, { filters: report.filters, onProgress: renderProgress }, context);
    } finally {
      setProgressFraction(null);
    }
  }

  const share = useShareMutation(async (kind) => {
    const range = report.filters;
    if (kind === 'events') {
      return { nameParts: [t('fileNames.events')], range, csv: await exportEvents() };
    }
    const nameParts = [t(`fileNames.${report.groupBy}`)];
    if (kind === 'table') {
      return { nameParts, range, csv: buildReportCsv(report, context) };
    }
    const zones = await listZonesById(database, report.zoneIds);
    const createdAt = new Date().toISOString();
    return { nameParts, range, html: buildReportHtml({ report, zones, filterOptions, createdAt }, context) };
  });

  async function chooseExport() {
    const options = Object.entries(ICONS_BY_EXPORT).map(([value, icon]) => ({
      value,
      icon,
      label: t(`export.${value}.label`),
      description: t(`export.${value}.description`),
    }));
    const kind = await chooseOption({ title: t('export.action'), options });
    if (kind === 'statement') {
      navigation.navigate('WaterStatement');
    } else if (kind) {
      share.mutate(kind);
    }
  }

  return { chooseExport, isExporting: share.isPending, progressFraction };
}
