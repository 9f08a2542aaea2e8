import type { ReactNode } from 'react';

import { AllergenFlag } from '@/components/features/menu/AllergenFlag';
import { AvailabilityPill } from '@/components/features/menu/AvailabilityPill';
import { useOpenMenu } from '@/components/navigation/useAppNavigation';
import { Pill } from '@/components/ui/Pill';
import { useSchedule } from '@/hooks/useAvailability';
import { getRemainingStock, getStockRestriction } from '@/lib/menu/itemAvailability';
import type { SpecialDay } from '@/lib/menu/specials';
import { formatCents } from '@/lib/money';

import { HeroCard } from './HeroCard';

/** Shows today's special. Without one, and on a closed day, it leads to the whole menu. */
export function HomeHero({ day }: { day: SpecialDay | undefined }): ReactNode {
  const schedule = useSchedule();
  const openMenu = useOpenMenu();

  if (!day?.item || schedule?.closure?.kind === 'closed_day') {
    return (
      <HeroCard
        title="Order ahead"
        subtitle="Then pay and collect at the cafeteria."
        actionLabel="See the menu"
        imageItem={{ illustration: 'sandwich', photoId: null }}
        onPress={() => openMenu({})}
      >
        <Pill label="Skip the line" tone="accent" />
      </HeroCard>
    );
  }

  const { item, note } = day;
  return (
    <HeroCard
      title={item.name}
      subtitle={note}
      actionLabel={formatCents(item.priceCents)}
      imageItem={item}
      onPress={() => openMenu({ menuItemId: item.id })}
    >
      <Pill label="Today's special" tone="accent" />
      <AvailabilityPill
        restriction={getStockRestriction(item, schedule)}
        remainingStock={getRemainingStock(item.id, schedule)}
      />
      <AllergenFlag item={item} />
    </HeroCard>
  );
}
