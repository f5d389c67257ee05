import { Fragment } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { buildPath } from './chartGeometry';

const BAND_OPACITY = 0.16;
const DOT_RADIUS = 4;
const SINGLE_DOT_RADIUS = 6;

/**
 * A line over its minimum-to-maximum band, for each run of `{x, y, minY, maxY}` coordinates.
 * A run of one point has no line, so it always gets a dot, and a bar in place of the band.
 */
const LineSeries = ({ runs, color, showsDots }) =>
  runs.map(run => (
    <Fragment key={run[0].x}>
      {run.length === 1 ? (
        <Line
          x1={run[0].x}
          x2={run[0].x}
          y1={run[0].minY}
          y2={run[0].maxY}
          stroke={color}
          strokeOpacity={BAND_OPACITY}
          strokeWidth={2 * DOT_RADIUS}
          strokeLinecap="round"
        />
      ) : (
        <>
          <Path
            d={buildPath([
              ...run.map(({ x, maxY }) => [x, maxY]),
              ...run.map(({ x, minY }) => [x, minY]).reverse(),
            ])}
            fill={color}
            fillOpacity={BAND_OPACITY}
          />
          <Path
            d={buildPath(run.map(({ x, y }) => [x, y]))}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </>
      )}
      {(showsDots || run.length === 1) &&
        run.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={
              runs.length === 1 && run.length === 1
                ? SINGLE_DOT_RADIUS
                : DOT_RADIUS
            }
            fill={color}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
    </Fragment>
  ));

export default LineSeries;
