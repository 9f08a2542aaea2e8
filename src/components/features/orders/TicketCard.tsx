import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Line, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatRelativeDate } from '@/lib/dates';
import { formatFullName, isOrderExpired, isOrderPast } from '@/lib/orders/orders';

import { OrderProgress } from './OrderProgress';
import type { OrderSummaryProps } from './OrderSummary';
import { StudentStatusPill } from './StudentStatusPill';
import { TicketDetails } from './TicketDetails';

const QR_CODE_SIZE = 108;
const NARROW_QR_CODE_SIZE = 88;
const MAX_FULL_SIZE_NUMBER = 999;
const COMPACT_NUMBER_STYLE = { fontSize: 52, lineHeight: 62 };

export function TicketCard({ order, today }: OrderSummaryProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const isNumberCompact = isNarrow || order.orderNumber > MAX_FULL_SIZE_NUMBER;

  return (
    <View className="gap-4 rounded-sheet bg-surface p-5 shadow-card">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <View accessible role="group" aria-label={`Order number ${order.orderNumber}`}>
            <Text variant="small" weight="semibold" color="textTertiary">
              Order number
            </Text>
            <Text variant="hero" className="-my-1" style={isNumberCompact && COMPACT_NUMBER_STYLE}>
              {order.orderNumber}
            </Text>
          </View>
          <Text weight="semibold">{formatFullName(order)}</Text>
        </View>
        {!isOrderPast(order, today) ? (
          <View
            accessible
            role="img"
            aria-label="QR code for the pickup counter"
            className="-mr-2 -mt-2 rounded-card bg-qrBackground p-2.5"
          >
            <QRCode
              value={order.id}
              size={isNarrow ? NARROW_QR_CODE_SIZE : QR_CODE_SIZE}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
        ) : (
          <View className="items-end gap-1.5">
            <Text variant="small" weight="semibold" color="textTertiary">
              {formatRelativeDate(order.serviceDate, today)}
            </Text>
            <StudentStatusPill order={order} today={today} />
          </View>
        )}
      </View>
      {!isOrderExpired(order, today) && <OrderProgress status={order.status} />}
      <Svg width="100%" height={2} aria-hidden>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <TicketDetails order={order} />
    </View>
  );
}
