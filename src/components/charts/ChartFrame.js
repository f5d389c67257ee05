import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import AxisLabel from './AxisLabel';
import { findNearestIndex, positionLabels } from './chartGeometry';
import ChartTooltip from './ChartTooltip';

/**
 * What every chart shares: axis labels, the accessibility summary, and selection by tap or drag.
 * `children` are SVG elements, and `overlay` holds further labels.
 * @param {object} props
 * @param {{x: number, label: string}[]} props.xLabels
 * @param {{y: number, label: string}[]} props.yLabels
 * @param {{key: number, startX: number, endX: number, y?: number, label: string}[]} props.targets What can be selected; `y` places a dot.
 */
const ChartFrame = ({
  layout,
  xLabels,
  yLabels,
  targets,
  color,
  accessibilityLabel,
  overlay,
  children,
}) => {
  const { width, height, plot, labelStyle, characterWidth } = layout;
  const [selectedKey, setSelectedKey] = useState(null);
  const selected = targets.find(target => target.key === selectedKey);
  const selectedX = selected && (selected.startX + selected.endX) / 2;
  const yLabelLeft = plot.left > 0 ? 0 : plot.right + spacing.sm;

  const handleTouch = event => {
    const index = findNearestIndex(targets, event.nativeEvent.locationX);
    setSelectedKey(targets[index].key);
  };

  return (
    <View>
      <ChartTooltip label={selected?.label} position={selectedX / width} />
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={layout.onLayout}
        onStartShouldSetResponder={() => targets.length > 0}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={{ height }}
      >
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {children}
            {selected && (
              <Line
                x1={selectedX}
                x2={selectedX}
                y1={0}
                y2={plot.bottom}
                stroke={colors.primaryDark}
              />
            )}
            {selected?.y !== undefined && (
              <Circle
                cx={selectedX}
                cy={selected.y}
                r={6}
                fill={color}
                stroke={colors.surface}
                strokeWidth={2}
              />
            )}
          </Svg>
          {yLabels.map(({ y, label }) => (
            <AxisLabel
              key={label}
              layout={layout}
              style={{ left: yLabelLeft, top: y - labelStyle.lineHeight / 2 }}
            >
              {label}
            </AxisLabel>
          ))}
          {positionLabels(xLabels, plot, characterWidth).map(
            ({ label, align, ...box }) => (
              <AxisLabel
                key={box.left}
                layout={layout}
                align={align}
                style={[box, { top: plot.bottom + spacing.sm }]}
              >
                {label}
              </AxisLabel>
            ),
          )}
          {overlay}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Touches must target the frame itself, because `locationX` is relative to the target.
  drawing: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
});

export default ChartFrame;
