import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { IMPORT_OUTCOMES, type ImportOutcome } from '@/lib/manage/menuImport';
import { formatNumber } from '@/lib/text';
import type { MenuImportResult } from '@/services/generated';

const OUTCOME_APPEARANCES: Record<ImportOutcome, { label: string; color: ColorName }> = {
  added: { label: 'Added', color: 'successText' },
  changed: { label: 'Changed', color: 'infoText' },
  unchanged: { label: 'Unchanged', color: 'text' },
  skipped: { label: 'Skipped', color: 'dangerText' },
};

type ImportOutcomeTabsProps = {
  result: MenuImportResult;
  value: ImportOutcome;
  onChange: (outcome: ImportOutcome) => void;
};

export function ImportOutcomeTabs({ result, value, onChange }: ImportOutcomeTabsProps): ReactNode {
  return (
    <View role="tablist" aria-label="Rows in the file" className="flex-row flex-wrap gap-2">
      {IMPORT_OUTCOMES.map((outcome) => {
        const { label, color } = OUTCOME_APPEARANCES[outcome];
        const rowCount = result[outcome].length;
        return (
          <PressableCard
            key={outcome}
            role="tab"
            aria-label={`${label} ${rowCount}`}
            aria-selected={outcome === value}
            onPress={() => onChange(outcome)}
            className={clsx(
              'min-w-[20%] grow items-center border-2 px-0.5 py-2',
              outcome === value ? 'border-primary' : 'border-surface',
            )}
          >
            <Text variant="title" color={rowCount > 0 ? color : 'textTertiary'}>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {label}
            </Text>
          </PressableCard>
        );
      })}
    </View>
  );
}
