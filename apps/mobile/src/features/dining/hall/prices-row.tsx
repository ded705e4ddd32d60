import type { Hall } from '@campus-helper/core/content/schema';
import Receipt from 'lucide-react-native/icons/receipt';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { formatPrice } from '../food/food-text';
import { DisclosureRow } from './disclosure-row';
import { ValueLine } from './value-line';

function formatPriceRange(amounts: number[]): string {
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);
  return lowest === highest ? formatPrice(lowest) : `${formatPrice(lowest)} – ${formatPrice(highest)}`;
}

export function PricesRow({ hall: { prices, priceNote } }: { hall: Hall }) {
  if (!prices?.length) {
    return (
      <View accessible className="min-h-12 flex-row items-center gap-3 px-4 py-3">
        <Icon icon={Receipt} color="textSecondary" size={18} />
        <ValueLine label="Prices" values={[priceNote || 'Not listed']} />
      </View>
    );
  }

  return (
    <DisclosureRow icon={Receipt} title="Prices" summaryValues={[formatPriceRange(prices.map(({ price }) => price))]}>
      {prices.map(({ label, price }, index) => (
        <View key={index} accessible className="py-1.5 pr-[30px]">
          <ValueLine variant="secondary" label={label} values={[formatPrice(price)]} />
        </View>
      ))}
      {priceNote ? (
        <Text variant="secondary" color="textSecondary" className="py-1.5">
          {priceNote}
        </Text>
      ) : null}
    </DisclosureRow>
  );
}
