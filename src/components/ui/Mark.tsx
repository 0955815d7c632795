import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_VIEW_BOX_SIZE, markShapes } from '../../assets/markShapes';

export function Mark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}>
        {markShapes.map(({ path, color, strokeWidth }) =>
          strokeWidth ? (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          ) : (
            <Path key={path} d={path} fill={color} />
          ),
        )}
      </Svg>
    </View>
  );
}
