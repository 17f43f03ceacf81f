import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { ELEVATION, RADIUS, SIZE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { isCompleteRing } from '../shapeEdits';
import { editRedone, editUndone, toolSelected } from '../slice/boundaryEditorSlice';
import { selectCanRedo, selectCanUndo, selectCommittedShape, selectTool } from '../slice/selectors';

function ToolbarButton({ icon, label, isSelected, isEnabled, onPress }) {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected, !isEnabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const TracingToolbar = memo(function TracingToolbar({ isEnabled }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const selectedTool = useSelector(selectTool);
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  const { boundary, holes } = useSelector(selectCommittedShape);
  const deleteSelection = useDeleteAction();

  const getToolProps = (tool) => ({
    label: t(`tools.${tool}`),
    isSelected: tool === selectedTool,
    onPress: () => dispatch(toolSelected(tool)),
  });
  const buttons = [
    { icon: 'undo', label: t('actions.undo'), isAvailable: canUndo, onPress: () => dispatch(editUndone()) },
    { icon: 'redo', label: t('tools.redo'), isAvailable: canRedo, onPress: () => dispatch(editRedone()) },
    { icon: 'vector-polygon', isAvailable: true, ...getToolProps('trace') },
    { icon: 'circle-slice-6', isAvailable: true, ...getToolProps('pivot') },
    { icon: 'vector-difference', isAvailable: isCompleteRing(boundary), ...getToolProps('hole') },
    {
      icon: 'delete-outline',
      label: t('tools.delete'),
      isAvailable: boundary.length > 0 || holes.length > 0,
      onPress: deleteSelection,
    },
  ];

  return (
    <View role="toolbar" aria-label={t('tools.label')} style={styles.toolbar}>
      {buttons.map(({ isAvailable, ...buttonProps }) => (
        <ToolbarButton key={buttonProps.icon} isEnabled={isEnabled && isAvailable} {...buttonProps} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: 520,
    height: SIZE.tabBar,
    flexDirection: 'row',
    paddingHorizontal: 3,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.card,
    ...ELEVATION.floating,
  },
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selected: { backgroundColor: PALETTE.green },
  disabled: { opacity: 0.35 },
});
