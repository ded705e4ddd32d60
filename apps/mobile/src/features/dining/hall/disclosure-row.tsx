import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { joinSpokenParts } from '../../../format/details';
import { Icon, type LucideIcon } from '../../../ui/icon';
import { Touchable } from '../../../ui/touchable';
import { ValueLine } from './value-line';

interface DisclosureRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** Replaces the title while the row is collapsed: "Today" for "Hours". */
  summaryLabel?: string;
  summaryValues: string[];
}

/** A one-line summary that expands to its children. */
export function DisclosureRow({ icon, title, summaryLabel, summaryValues, children }: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        role="button"
        aria-label={joinSpokenParts([title, summaryLabel, ...summaryValues])}
        aria-expanded={isExpanded}
        className="min-h-12 flex-row items-center gap-3 px-4 py-3"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon icon={icon} color="textSecondary" size={18} />
        {isExpanded ? (
          <ValueLine label={title} values={[]} />
        ) : (
          <ValueLine label={summaryLabel ?? title} values={summaryValues} />
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {isExpanded && <View className="px-4 pb-3">{children}</View>}
    </View>
  );
}
