import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/constants/illustrations';

const EXAMPLE_ROWS = [
  { name: 'Name', category: 'Category', price: 'Price' },
  { name: 'Cheese Slice', category: 'Pizza', price: '3.50' },
  { name: 'Lemonade', category: 'Drinks', price: '1.25' },
];

export function ImportInstructions(): ReactNode {
  return (
    <ScreenScrollView>
      <View>
        <EmptyState
          isCompact
          illustration={ILLUSTRATIONS.document}
          title="Bring in your spreadsheet"
          message="A CSV or Excel file works, and so does a Square export. You see a preview first, and nothing is ever deleted."
        />
      </View>
      <Field
        label="It needs these three columns"
        hint="It can also have Description, Meal periods, Allergens, Dietary tags, Calories and Portions a day."
      >
        <ListCard>
          {EXAMPLE_ROWS.map(({ name, category, price }, index) => {
            const weight = index === 0 ? 'bold' : 'regular';
            return (
              <View key={name} className="flex-row gap-3 px-1 py-3">
                <Text variant="small" weight={weight} className="flex-[3]">
                  {name}
                </Text>
                <Text variant="small" weight={weight} className="flex-[2]">
                  {category}
                </Text>
                <Text variant="small" weight={weight} isTabular className="flex-[2] text-right">
                  {price}
                </Text>
              </View>
            );
          })}
        </ListCard>
      </Field>
    </ScreenScrollView>
  );
}
