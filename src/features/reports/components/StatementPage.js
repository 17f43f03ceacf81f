import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { MAX_DAILY_STATEMENT_DAYS } from '../../../domain/reports/statement';
import { useLayout } from '../../../hooks/useLayout';
import { buildStatementCsv } from '../exports/statementCsv';
import { useShareMutation } from '../hooks/useShareMutation';
import { useStatement } from '../hooks/useStatement';
import { useTextContext } from '../hooks/useTextContext';
import { selectReportOptions } from '../slice/reportSlice';
import { listStatementNotes } from '../summaryText';
import { formatStatementTable } from '../tableText';
import { ExportPage } from './ExportPage';
import { FigureCardList } from './FigureCardList';
import { FigureTable } from './FigureTable';
import { StatementFilters } from './StatementFilters';
import { TabletPage, useTabletContentWidth } from './TabletPage';

// The height of everything but the table's rows on a tablet.
const RESERVED_HEIGHT = 340;

/** The statement for one of `subjects`, starting from the range that Reports shows. */
export function StatementPage({ subjects, initialSubjectId, ...pageProps }) {
  const context = useTextContext();
  const { t } = context;
  const { isTablet } = useLayout();
  const contentWidth = useTabletContentWidth();
  const { rangeSelection } = useSelector(selectReportOptions);
  const [options, setOptions] = useState({ subjectId: initialSubjectId, rangeSelection, unit: 'month' });
  const subject = subjects.find(({ value }) => value === options.subjectId) ?? subjects[0];
  const { query, statement, rangeError } = useStatement({ ...options, subject });
  const table = useMemo(() => statement && formatStatementTable(statement, context), [statement, context]);
  const share = useShareMutation(() => ({
    nameParts: [t('fileNames.statement'), (statement.pump ?? statement.waterSource).name],
    range: statement.range,
    csv: buildStatementCsv(statement, context),
  }));

  const exportAction = {
    icon: 'export-variant',
    label: t('statement.export'),
    isDisabled: !statement,
    isBusy: share.isPending,
    onPress: () => share.mutate(),
  };
  const filters = (
    <StatementFilters
      {...options}
      subjects={subjects}
      subject={subject}
      onChange={(changes) => setOptions({ ...options, ...changes })}
    />
  );
  const preamble = (
    <>
      {Boolean(rangeError) && (
        <EmptyState
          icon="calendar-alert"
          title={t(`statement.${rangeError}.title`)}
          message={t(`statement.${rangeError}.message`, { maxDays: MAX_DAILY_STATEMENT_DAYS })}
        />
      )}
      {!rangeError && !statement && <QueryFallback queries={[query]} />}
      {statement && (
        <AppText variant="detail" color="textMuted">
          {listStatementNotes(statement, context).join(' ')}
        </AppText>
      )}
    </>
  );

  return (
    <ExportPage exportAction={exportAction} {...pageProps}>
      {isTablet ? (
        <TabletPage filters={filters} exportAction={exportAction}>
          {preamble}
          {table && (
            <Surface style={styles.tableCard}>
              <FigureTable table={table} width={contentWidth - 2 * SPACE.lg} reservedHeight={RESERVED_HEIGHT} />
            </Surface>
          )}
        </TabletPage>
      ) : (
        <FigureCardList table={table}>
          {filters}
          {preamble}
        </FigureCardList>
      )}
    </ExportPage>
  );
}

const styles = StyleSheet.create({
  tableCard: { paddingTop: SPACE.xs },
});
