import type { Menu } from '@campus-helper/core/content/schema';
import { getDayHours } from '@campus-helper/core/hours/day-hours';
import { appliesToDate } from '@campus-helper/core/hours/schedule';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import { countActiveFilters } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { formatDate } from '../../../format/dates';
import { joinDetails } from '../../../format/details';
import { Chip } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { ClosedVenuesNotice } from '../food/closed-venues-notice';
import type { HallState } from '../hours/hall-state';
import { formatDayName, formatInlineDayName } from '../hours/hours-text';
import { SORT_ORDER_LABELS, SORT_ORDERS } from './menu-sections';
import { OptionSheet } from './option-sheet';
import type { MenuSelection } from './use-menu-selection';

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: SORT_ORDER_LABELS[value] }));

interface MenuProps {
  hallState: HallState;
  /** All the hall's menus. */
  menus: Menu[];
  selection: MenuSelection;
}

function getDateRemark({ rules }: HallState, menus: Menu[], date: string): 'Closed' | 'No menu' | null {
  if (getDayHours(rules, date).kind === 'closed') return 'Closed';
  return menus.length > 0 && !menus.some(appliesToDate(date)) ? 'No menu' : null;
}

function DateControl({ hallState, menus, selection }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const dayName = formatDayName(selection.date, hallState.today);
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Menu date: ${dayName}`}
        className="min-h-11 flex-row items-center gap-0.5 px-1"
        onPress={() => setIsOpen(true)}
      >
        <Text weight="semibold" color="accent">
          {dayName}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Menu date"
          options={selection.dates.map((date) => ({
            value: date,
            label: formatDayName(date, hallState.today),
            detail: joinDetails([getDateRemark(hallState, menus, date), formatDate(date, 'MMM d')]),
          }))}
          selectedValue={selection.date}
          onSelect={selection.selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function SortControl({ selection }: Pick<MenuProps, 'selection'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        aria-label={`Sort: ${SORT_ORDER_LABELS[selection.sortOrder]}`}
        icon={ArrowDownUp}
        isSelected={selection.sortOrder !== 'category'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort"
          options={SORT_OPTIONS}
          selectedValue={selection.sortOrder}
          onSelect={selection.selectSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function MealChips({ selection }: Pick<MenuProps, 'selection'>) {
  return (
    <View role="radiogroup" aria-label="Menu" className="-mb-1 flex-row flex-wrap gap-x-1.5">
      {[...selection.mealLabels, null].map((label) => (
        <Chip
          key={label ?? ''}
          role="radio"
          label={label ?? 'All items'}
          isSelected={label === selection.mealLabel}
          onPress={() => selection.selectMealLabel(label)}
        />
      ))}
    </View>
  );
}

function DateNotice({ hallState, menus, selection }: MenuProps) {
  const dayName = formatInlineDayName(selection.date, hallState.today);
  if (menus.length > 0 && selection.dayMenus.length === 0) {
    return <Notice icon={CalendarX}>No menu is published for {dayName}. These are all of this hall’s items.</Notice>;
  }
  if (selection.date === hallState.status.serviceDate) return <ClosedVenuesNotice hallState={hallState} />;
  const isClosed = getDayHours(hallState.rules, selection.date).kind === 'closed';
  return isClosed && <Notice icon={CalendarX}>This hall is closed {dayName}.</Notice>;
}

export function MenuControls({ onEditFilter, ...menuProps }: MenuProps & { onEditFilter: () => void }) {
  const { menus, selection } = menuProps;
  const hasFilter = countActiveFilters(useDietFilter()) > 0;
  return (
    <View className="gap-3">
      <View>
        <View className="flex-row items-center gap-1.5 pl-1">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" role="heading">
              Menu
            </Text>
            {menus.length > 0 && <DateControl {...menuProps} />}
          </View>
          <SortControl selection={selection} />
          <Chip
            role="button"
            aria-label="Diet and allergens"
            icon={SlidersHorizontal}
            isSelected={hasFilter}
            onPress={onEditFilter}
          />
        </View>
        {selection.mealLabels.length > 0 && <MealChips selection={selection} />}
      </View>
      <DateNotice {...menuProps} />
    </View>
  );
}
