import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { buildOutlinePaths } from '../../domain/geometry/outline';

const PADDING_FRACTION = 0.17;

export const ZoneThumbnail = memo(function ZoneThumbnail({ zone, size = 48 }) {
  const [path] = buildOutlinePaths([zone], { width: size, height: size, padding: size * PADDING_FRACTION });
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill={PALETTE.zoneFill}
          fillRule="evenodd"
          stroke={PALETTE.green}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, backgroundColor: PALETTE.greenTint },
});
