import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LIST_CONTENT_STYLE } from '@/constants/theme';
import {
  describeNewCategories,
  getInitialOutcome,
  type ImportOutcome,
} from '@/lib/manage/menuImport';
import type { MenuImportResult, MenuImportRow, SkippedImportRow } from '@/services/generated';

import { ImportOutcomeTabs } from './ImportOutcomeTabs';
import { ImportRow } from './ImportRow';

const EMPTY_MESSAGES: Record<ImportOutcome, string> = {
  added: 'This file adds no items.',
  changed: 'This file changes no items.',
  unchanged: 'No row matches the menu as it is.',
  skipped: 'Every row could be read.',
};

type ImportPreviewProps = {
  fileName: string;
  result: MenuImportResult;
  isImporting: boolean;
  onChooseFile: () => void;
};

export function ImportPreview({
  fileName,
  result,
  isImporting,
  onChooseFile,
}: ImportPreviewProps): ReactNode {
  const [outcome, setOutcome] = useState(() => getInitialOutcome(result));
  const rows: (MenuImportRow | SkippedImportRow)[] = result[outcome];

  return (
    <FlashList
      data={rows}
      // Skipped rows from different sheets can share a row number.
      keyExtractor={(_row, index) => `${outcome}-${index}`}
      renderItem={({ item: row, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <ImportRow row={row} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-0.5">
          <ListCard>
            <ListRow
              icon="document-text-outline"
              iconTone="success"
              title={fileName}
              subtitle="Choose another file"
              isDisabled={isImporting}
              onPress={onChooseFile}
            />
          </ListCard>
          <ImportOutcomeTabs result={result} value={outcome} onChange={setOutcome} />
          {outcome === 'added' && result.newCategories.length > 0 && (
            <Notice message={describeNewCategories(result.newCategories)} />
          )}
          {outcome === 'skipped' && rows.length > 0 && (
            <Notice
              tone="warning"
              message="Fix these rows in your file and import it again, now or later."
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <Text color="textTertiary" className="py-8 text-center">
          {EMPTY_MESSAGES[outcome]}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
