import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Utensils from 'lucide-react-native/icons/utensils';
import { Platform, View } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: '(dining)', label: 'Dining', icon: Utensils },
  { name: 'map', label: 'Map', icon: MapIcon },
  { name: 'feed', label: 'Feed', icon: Newspaper },
  { name: 'info', label: 'Info', icon: Info },
  { name: 'weather', label: 'Weather', icon: CloudSun },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-[680px] flex-row self-center">
        {TABS.map(({ name, label, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'accent' : 'textSecondary';

          function selectTab(): void {
            // On the selected tab, this event returns its stack to the first screen and scrolls its list to the top.
            navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          }

          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              // iOS has no trait for the tab role, so VoiceOver is given the words.
              aria-valuetext={Platform.OS === 'ios' ? `tab, ${index + 1} of ${TABS.length}` : undefined}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
              onPress={selectTab}
            >
              <Icon icon={icon} color={color} size={24} strokeWidth={isSelected ? 2.25 : 1.75} />
              <Text variant="caption" weight={isSelected ? 'semibold' : 'medium'} color={color} isScaleLimited>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
