import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { spacing, useDisplay } from '../../theme';
import AppText from '../common/AppText';

const SWATCH_WIDTH = 24;
const SWATCH_HEIGHT = 12;

const Swatch = ({ shape, color }) => (
  <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT} aria-hidden>
    {shape === 'line' || shape === 'dashed' ? (
      <Line
        x1={0}
        x2={SWATCH_WIDTH}
        y1={SWATCH_HEIGHT / 2}
        y2={SWATCH_HEIGHT / 2}
        stroke={color}
        strokeWidth={shape === 'line' ? 3 : 1.5}
        strokeDasharray={shape === 'dashed' ? '4 3' : undefined}
      />
    ) : (
      <Rect
        x={shape === 'dot' ? (SWATCH_WIDTH - SWATCH_HEIGHT) / 2 : 0}
        width={shape === 'dot' ? SWATCH_HEIGHT : SWATCH_WIDTH}
        height={SWATCH_HEIGHT}
        rx={shape === 'dot' ? SWATCH_HEIGHT / 2 : 4}
        fill={color}
        fillOpacity={shape === 'band' ? 0.2 : 1}
      />
    )}
  </Svg>
);

/**
 * Says in plain words what each mark of a chart means.
 * @param {object} props
 * @param {{shape: 'line'|'dashed'|'band'|'block'|'dot', color: string, text: string}[]} props.items
 */
const ChartLegend = ({ items }) => {
  const { typography, fontScale } = useDisplay();
  const lineHeight = typography.caption.lineHeight * fontScale;
  return (
    <View style={styles.legend}>
      {items.map(({ shape, color, text }) => (
        <View key={text} style={styles.item}>
          <View style={[styles.swatch, { height: lineHeight }]}>
            <Swatch shape={shape} color={color} />
          </View>
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  swatch: { justifyContent: 'center' },
  text: { flex: 1 },
});

export default ChartLegend;
