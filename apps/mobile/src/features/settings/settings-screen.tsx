import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { OfflineMapSwitch } from '../../components/offline-map-switch';
import { RowCard } from '../../ui/card';
import { NavigationBar, SectionLabel } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollBody } from '../../ui/screen';
import { DiaryDataCard } from './diary-data-card';
import { DisplayCard } from './display-card';
import { GoalCard } from './goal-card';

export function SettingsScreen() {
  return (
    <Screen>
      <NavigationBar title="Settings" />
      <ScrollBody>
        <View>
          <SectionLabel title="Daily goals" />
          <GoalCard />
          <SectionLabel title="Display" />
          <DisplayCard />
          <SectionLabel title="Map" />
          <OfflineMapSwitch />
          <SectionLabel title="Diary data" />
          <DiaryDataCard />
          <SectionLabel title="App" />
          <RowCard>
            <ListRow icon={Info} title="About Campus Helper" onPress={() => router.navigate('/about')} />
          </RowCard>
        </View>
      </ScrollBody>
    </Screen>
  );
}
