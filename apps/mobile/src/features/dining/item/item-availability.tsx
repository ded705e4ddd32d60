import type { Menu, MenuItem } from '@campus-helper/core/content/schema';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { joinDetails } from '../../../format/details';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { ClosedVenuesNotice } from '../food/closed-venues-notice';
import type { HallState } from '../hours/hall-state';
import { formatNextOpening, formatStatus } from '../hours/hours-text';
import { describeAvailability } from './availability-text';

interface ItemAvailabilityProps {
  item: MenuItem;
  hallState: HallState;
  menus: Menu[];
}

export const ItemAvailability = memo(function ItemAvailability({ item, hallState, menus }: ItemAvailabilityProps) {
  const { hall, status, today } = hallState;
  const { summary, mealLabels } = describeAvailability(item.id, hallState, menus);
  const hallStatus = joinDetails([hall.name, formatStatus(status), formatNextOpening(status, today)]);
  return (
    <>
      <Card>
        <ListRow
          icon={Utensils}
          title={summary}
          subtitle={mealLabels.length > 0 ? `${mealLabels.join(', ')}\n${hallStatus}` : hallStatus}
          onPress={() => router.dismissTo({ pathname: '/halls/[hallId]', params: { hallId: hall.id } })}
        />
      </Card>
      <ClosedVenuesNotice hallState={hallState} />
    </>
  );
});
