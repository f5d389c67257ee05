import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { buildPath, createScale, splitAtGaps } from './chartGeometry';

const HEIGHT = 40;
const INSET = 5;
// Keeps a nearly constant series from being stretched into large swings.
const MIN_VALUE_RANGE = 6;

/** Returns the runs of consecutive non-null `values` as `[x, y]` coordinates. */
const buildRuns = (values, width) => {
  const points = values
    .map((value, index) => ({ at: index, value }))
    .filter(({ value }) => value !== null);
  const presentValues = points.map(({ value }) => value);
  const [min, max] = [Math.min(...presentValues), Math.max(...presentValues)];
  const padding = Math.max(MIN_VALUE_RANGE - (max - min), 0) / 2;
  const scaleX = createScale([0, values.length - 1], [INSET, width - INSET]);
  const scaleY = createScale(
    [min - padding, max + padding],
    [HEIGHT - INSET, INSET],
  );
  return splitAtGaps(points, 1).map(run =>
    run.map(({ at, value }) => [scaleX(at), scaleY(value)]),
  );
};

/** A decorative line over evenly spaced `values`, where null is a gap. */
const Sparkline = ({ values, color, tint }) => {
  const [width, setWidth] = useState(0);
  const runs = width > 0 ? buildRuns(values, width) : [];
  const lastPoint = runs.at(-1)?.at(-1);

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {lastPoint && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {runs.map(run => (
            <G key={run[0][0]}>
              <Path
                d={buildPath([
                  [run[0][0], HEIGHT],
                  ...run,
                  [run.at(-1)[0], HEIGHT],
                ])}
                fill={tint}
              />
              <Path
                d={buildPath([run[0], ...run])}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          ))}
          <Circle
            cx={lastPoint[0]}
            cy={lastPoint[1]}
            r={4}
            fill={color}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { height: HEIGHT } });

export default Sparkline;
