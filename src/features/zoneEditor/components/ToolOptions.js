import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { isPartCircle } from '../pivotGeometry';
import { canCloseLastHole } from '../shapeEdits';
import { pivotChanged, toolSelected } from '../slice/boundaryEditorSlice';
import { selectLiveShape, selectTool } from '../slice/selectors';
import { PivotSheet } from './PivotSheet';

const FULL_CIRCLE = { startBearing: null, endBearing: null };
const DEFAULT_PART_CIRCLE = { startBearing: 0, endBearing: 270 };

function PivotOptions({ pivot }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const { formatNumber } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        isRaised
        icon="pencil-outline"
        label={t('pivot.radiusValue', { radius: formatNumber(pivot.radiusM, 2) })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Chip
        isRaised
        role="checkbox"
        icon={isPartCircle(pivot) ? 'check' : 'circle-slice-6'}
        label={t('pivot.partCircle')}
        isSelected={isPartCircle(pivot)}
        onPress={() => dispatch(pivotChanged(isPartCircle(pivot) ? FULL_CIRCLE : DEFAULT_PART_CIRCLE))}
      />
      {isSheetVisible && <PivotSheet pivot={pivot} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function PositionButton({ isLocating, onPress }) {
  const { t } = useTranslation('zoneEditor');
  const { isShort, isTablet, width, height } = useLayout();
  // On a small phone in landscape, the map's own buttons reach down to the end of this row.
  const alignment = !isTablet && width > height ? styles.startAligned : styles.endAligned;
  const label = t(isLocating ? 'map:location.pending' : 'position.add');
  const buttonProps = { icon: 'map-marker-plus-outline', label, disabled: isLocating, onPress };
  return isShort ? (
    <IconButton variant="floating" style={alignment} {...buttonProps} />
  ) : (
    <Chip isRaised {...buttonProps} />
  );
}

/** The actions of the selected tool, above the toolbar. */
export function ToolOptions({ location, onAddPositionVertex }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const tool = useSelector(selectTool);
  const shape = useSelector(selectLiveShape);

  return (
    <ChipRow style={styles.row}>
      {tool === 'pivot' && shape.pivot && <PivotOptions pivot={shape.pivot} />}
      {tool === 'hole' && canCloseLastHole(shape) && (
        <Chip isRaised icon="plus" label={t('addHole')} onPress={() => dispatch(toolSelected('hole'))} />
      )}
      {tool !== 'pivot' && location.isAvailable && (
        <PositionButton isLocating={location.isLocating} onPress={onAddPositionVertex} />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', justifyContent: 'center', pointerEvents: 'box-none' },
  startAligned: { marginLeft: SPACE.sm, marginRight: 'auto' },
  endAligned: { marginLeft: 'auto', marginRight: SPACE.sm },
});
