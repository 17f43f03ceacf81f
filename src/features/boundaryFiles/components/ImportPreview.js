import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../../components/common/Page';
import { RenameSheet } from '../../../components/common/RenameSheet';
import { SplitView } from '../../../components/common/SplitView';
import { FarmMap } from '../../../components/map/FarmMap';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { listTakenNameKeys } from '../../../domain/boundaryFiles/importRows';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLayout } from '../../../hooks/useLayout';
import { useImportRows } from '../hooks/useImportRows';
import { useZoneImport } from '../hooks/useZoneImport';
import { ChecklistHeader } from './ChecklistHeader';
import { ImportFooter } from './ImportFooter';
import { ParcelRow } from './ParcelRow';

const getRowFill = (row) => (row.isSelected ? PALETTE.editedFill : PALETTE.scrim);

/** `file` is the result of useBoundaryFile once it has candidates. */
export function ImportPreview({ file, zones, onClose }) {
  const { t } = useTranslation('boundaryFiles');
  const { isTablet } = useLayout();
  const checklist = useImportRows(file.content.candidates, zones);
  const { importRows, isSaving } = useZoneImport();
  const disableGuard = useDiscardGuard(checklist.hasChanges && !isSaving);
  const [highlightedId, setHighlightedId] = useState(null);
  const [renamedRow, setRenamedRow] = useState(null);
  const mapRef = useRef(null);
  const listRef = useRef(null);

  const { rows } = checklist;
  const selectedRows = rows.filter((row) => row.isSelected);

  function showOnMap(row) {
    setHighlightedId(row.id);
    mapRef.current.fitToZones([row]);
  }

  function showInList(row) {
    setHighlightedId(row.id);
    listRef.current.scrollToIndex({ index: rows.indexOf(row), animated: true, viewPosition: 0.5 });
  }

  function closeAfterSave() {
    disableGuard();
    onClose();
  }

  function saveSelectedRows(onProgress) {
    importRows({ rows: selectedRows, onProgress }, { onSuccess: closeAfterSave });
  }

  const map = (
    <FarmMap
      ref={mapRef}
      zones={rows}
      getZoneFill={getRowFill}
      selectedZoneId={highlightedId}
      onZonePress={showInList}
      controlsTop={isTablet ? undefined : SPACE.lg}
    />
  );

  const page = (
    <Page
      background="card"
      title={t('title')}
      onClose={onClose}
      action={!isSaving && { icon: 'folder-open-outline', label: t('chooser.chooseAnother'), onPress: file.chooseFile }}
    >
      {!isTablet && <View style={styles.phoneMap}>{map}</View>}
      <View style={[styles.list, isSaving && styles.locked]}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => String(row.id)}
          ListHeaderComponent={<ChecklistHeader checklist={checklist} skippedParcels={file.content.skippedParcels} />}
          renderItem={({ item: row }) => (
            <ParcelRow
              row={row}
              isHighlighted={row.id === highlightedId}
              onToggle={() => checklist.toggleRow(row.id)}
              onShowOnMap={() => showOnMap(row)}
              onRename={() => setRenamedRow(row)}
            />
          )}
        />
      </View>
      <ImportFooter selectedRows={selectedRows} isSaving={isSaving} onSave={saveSelectedRows} />
    </Page>
  );

  return (
    <>
      {isTablet ? <SplitView panel={page}>{map}</SplitView> : page}
      {renamedRow && (
        <RenameSheet
          namespace="boundaryFiles"
          title={t('rename.title')}
          label={t('rename.label')}
          confirmLabel={t('actions.done')}
          initialName={renamedRow.name}
          takenNameKeys={listTakenNameKeys(renamedRow, rows, zones)}
          onSubmit={(name) => checklist.renameRow(renamedRow.id, name)}
          onClose={() => setRenamedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phoneMap: { height: '30%' },
  list: { flex: 1 },
  locked: { opacity: 0.5, pointerEvents: 'none' },
});
