import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useIsOnline } from '../../data/use-is-online';
import { useWeather, type WeatherDownload } from '../../data/weather/use-weather';
import { EmptyState } from '../../ui/empty-state';
import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';
import { SkyPanel, SkyScreen } from './sky-screen';
import { WeatherReport } from './weather-report';

function WeatherSkeleton() {
  return (
    <SkyScreen skyName="clear-day">
      <View accessible role="progressbar" aria-label="Loading" className="flex-1 gap-2 p-4">
        <SkyPanel className="h-5 w-2/5" />
        <SkyPanel className="h-3 w-1/4" />
        <SkyPanel className="my-3 h-24 w-1/2" />
        <View className="h-14 flex-row gap-2">
          <SkyPanel radius="button" className="flex-1" />
          <SkyPanel radius="button" className="flex-1" />
          <SkyPanel radius="button" className="flex-1" />
        </View>
        <SkyPanel className="h-20" />
        <SkyPanel className="flex-1" />
      </View>
    </SkyScreen>
  );
}

function WeatherUnavailable({ download }: { download: WeatherDownload }) {
  const isOnline = useIsOnline();
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Weather" />
        <EmptyState
          icon={isOnline ? CloudOff : WifiOff}
          title="Weather unavailable"
          message={
            isOnline
              ? 'We couldn’t get a recent forecast. Please try again in a few minutes.'
              : 'You’re offline. The forecast will load when you’re connected again.'
          }
          action={{ label: 'Try again', onPress: () => void download.refresh(), isBusy: download.isDownloading }}
        />
      </ScrollBody>
    </Screen>
  );
}

export function WeatherScreen() {
  const { weather, isLoading, download } = useWeather({ isActive: useIsFocused() });
  if (weather) return <WeatherReport weather={weather} download={download} />;
  return isLoading ? <WeatherSkeleton /> : <WeatherUnavailable download={download} />;
}
