import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/lib/money';
import type { MenuImportRow, SkippedImportRow } from '@/services/generated';

export function ImportRow({ row }: { row: MenuImportRow | SkippedImportRow }): ReactNode {
  const isSkipped = 'reason' in row;
  return (
    <View className="gap-0.5 px-1 py-3">
      <View className="flex-row items-start gap-3">
        <Text weight="semibold" className="flex-1">
          {row.name || 'No name'}
        </Text>
        {isSkipped ? (
          <Pill label={`Row ${row.rowNumber}`} />
        ) : (
          <Text weight="semibold" isTabular>
            {formatCents(row.priceCents)}
          </Text>
        )}
      </View>
      <Text variant="small" color={isSkipped ? 'dangerText' : 'textTertiary'}>
        {isSkipped ? row.reason : row.categoryName}
      </Text>
      {!isSkipped &&
        row.changes.map(({ field, oldValue, newValue }) => (
          <Text key={field} variant="small" color="textSecondary">
            {field}: {oldValue} →{' '}
            <Text variant="small" weight="semibold" color="infoText">
              {newValue}
            </Text>
          </Text>
        ))}
    </View>
  );
}
