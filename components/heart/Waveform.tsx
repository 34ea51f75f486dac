import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { createSmoothPath, type Point } from '@/lib/svgPath';

const VIEW_WIDTH = 320;
const STROKE_WIDTH = 2.25;

type WaveformProps = {
  /** Each point has `x` from 0 to 1 and `y` from -1 (bottom) to 1 (top). */
  segments: Point[][];
  height: number;
  color: ForegroundRole;
};

export function Waveform({ segments, height, color }: WaveformProps): ReactElement {
  const { palette } = useAppearance();
  const scalePoint = ({ x, y }: Point): Point => ({
    x: x * (VIEW_WIDTH - STROKE_WIDTH),
    y: height / 2 - y * (height / 2 - STROKE_WIDTH),
  });
  const path = segments.map((points) => createSmoothPath(points.map(scalePoint))).join('');

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={`M0 ${height / 2}H${VIEW_WIDTH}`}
          stroke={palette.separator}
          strokeDasharray="2 5"
        />
        {path !== '' && (
          <Path
            d={path}
            fill="none"
            stroke={palette[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}
