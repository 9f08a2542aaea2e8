import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Text, type TextProps } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { formatDate } from '@/lib/dates';
import type { SalesBar } from '@/lib/manage/salesChart';
import { formatCount } from '@/lib/text';

const PLOT_HEIGHT = 132;
const BAR_WIDTH_RATIO = 0.72;
const EDGE_SPACING = 6;
const MAX_BAR_RADIUS = 8;
/** Leaves room above the tallest bar for its value. */
const AXIS_SCALE = 1.15;

/** Centred on its bar, which may be narrower than the text. */
function BarLabel(textProps: TextProps): ReactNode {
  return (
    <View className="w-12 self-center py-0.5">
      <Text variant="caption" maxFontSizeMultiplier={1.15} className="text-center" {...textProps} />
    </View>
  );
}

export function OrdersChart({ bars }: { bars: SalesBar[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = (width - 2 * EDGE_SPACING) / (bars.length - 1 + BAR_WIDTH_RATIO);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const maxOrderCount = Math.max(1, ...bars.map(({ orderCount }) => orderCount));
  const description = bars
    .map(
      ({ date, orderCount }) => `${formatDate(date, 'long')}: ${formatCount(orderCount, 'order')}`,
    )
    .join('. ');

  const data = bars.map(({ orderCount, axisLabel, hasValueLabel, isHighlighted }): barDataItem => ({
    value: orderCount,
    frontColor: isHighlighted ? colors.primary : colors.chartBar,
    labelComponent: () => <BarLabel color="textTertiary">{axisLabel}</BarLabel>,
    topLabelComponent: () => hasValueLabel && <BarLabel weight="bold">{orderCount}</BarLabel>,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="h-40"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={data}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={maxOrderCount * AXIS_SCALE}
          barWidth={barWidth}
          barBorderRadius={Math.min(MAX_BAR_RADIUS, barWidth / 3)}
          spacing={columnWidth - barWidth}
          initialSpacing={EDGE_SPACING}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={colors.border}
          hideYAxisText
          hideRules
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}
