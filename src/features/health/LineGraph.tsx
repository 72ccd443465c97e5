import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { colors, spacing } from '../../ui/theme';
import { createGraphPath, GRAPH_HEIGHT, GRAPH_WIDTH, getAxisMax } from './graph-path';

export interface GraphSeries {
  label: string;
  color: string;
  /** Tells the lines apart without color. */
  dashPattern?: string;
  /** Undefined leaves a gap. */
  values: (number | undefined)[];
}

interface LineGraphProps {
  title: string;
  series: GraphSeries[];
  /** The axis is never shorter, so that noise does not fill the graph. */
  minAxisMax: number;
  formatValue: (value: number) => string;
}

export function LineGraph({ title, series, minAxisMax, formatValue }: LineGraphProps): ReactElement {
  const axisMax = getAxisMax([minAxisMax, ...series.flatMap(({ values }) => values)]);
  return (
    <Section title={title}>
      <View accessible role="img" aria-label={`${title} over the last two minutes`}>
        <AppText variant="caption" tone="textMuted">
          {formatValue(axisMax)}
        </AppText>
        <Svg
          height={88}
          width="100%"
          viewBox={`0 -2 ${GRAPH_WIDTH} ${GRAPH_HEIGHT + 4}`}
          preserveAspectRatio="none"
        >
          {[0, GRAPH_HEIGHT / 2, GRAPH_HEIGHT].map((y) => (
            <Line key={y} x1={0} x2={GRAPH_WIDTH} y1={y} y2={y} stroke={colors.divider} />
          ))}
          {series.map(({ label, color, dashPattern, values }) => (
            <Path
              key={label}
              d={createGraphPath(values, axisMax)}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeDasharray={dashPattern}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {series.map(({ label, color, dashPattern, values }) => {
          const latestValue = values.at(-1);
          return (
            <View key={label} style={styles.legendEntry}>
              <Svg width={20} height={4}>
                <Line
                  x1={0}
                  x2={20}
                  y1={2}
                  y2={2}
                  stroke={color}
                  strokeWidth={3}
                  strokeDasharray={dashPattern}
                />
              </Svg>
              <AppText variant="caption" style={styles.legendText}>
                {label} {latestValue === undefined ? '—' : formatValue(latestValue)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendText: { flexShrink: 1 },
  legendEntry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
