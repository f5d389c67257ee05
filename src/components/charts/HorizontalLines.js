import { Line } from 'react-native-svg';
import { colors } from '../../theme';

/** Grid lines across the plot at each of `positions`, or with `dashed` the lines of a limit. */
const HorizontalLines = ({ plot, positions, dashed = false, color }) =>
  positions.map(y => (
    <Line
      key={y}
      x1={plot.left}
      x2={plot.right}
      y1={y}
      y2={y}
      stroke={color ?? colors.divider}
      strokeDasharray={dashed ? '4 4' : undefined}
    />
  ));

export default HorizontalLines;
