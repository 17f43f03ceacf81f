import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getPivotHandleCoordinates, measurePivotParameter } from '../pivotGeometry';
import { pivotChanged } from '../slice/boundaryEditorSlice';
import { Handle } from './Handle';

export const PivotHandles = memo(function PivotHandles({ pivot, projection }) {
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();

  function dragParameter(parameter, point) {
    dispatch(pivotChanged({ [parameter]: measurePivotParameter(pivot, parameter, projection.toCoordinate(point)) }));
  }

  return Object.entries(getPivotHandleCoordinates(pivot)).map(([parameter, coordinate]) => (
    <Handle
      key={parameter}
      handleKey={parameter}
      label={t(`handles.${parameter}`)}
      variant={parameter === 'radiusM' ? 'selected' : 'vertex'}
      point={projection.toPoint(coordinate)}
      onDrag={(point) => dragParameter(parameter, point)}
    />
  ));
});
