import { WEATHER_STALE_AGE_MS } from '@campus-helper/core/api/weather';
import { isCacheStale } from '@campus-helper/core/time/cache-age';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { getRefreshProblem } from '../../components/refresh-problem';
import { useClockValue } from '../../data/use-clock';
import { useIsOnline } from '../../data/use-is-online';
import type { WeatherDownload } from '../../data/weather/use-weather';
import { formatTimeAgo } from '../../format/dates';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import { SkyPanel, SkyText } from './sky-screen';

/** Shows the age of a snapshot that is stale, or that a failed download could not replace. */
export function AgeNotice({ updatedAtMs, download }: { updatedAtMs: number; download: WeatherDownload }) {
  const problem = getRefreshProblem(useIsOnline(), download.error);
  const ageText = useClockValue((nowMs) => {
    if (!download.error && !isCacheStale(updatedAtMs, nowMs, WEATHER_STALE_AGE_MS)) return null;
    // After the clock has moved back, the age is unknown.
    return nowMs < updatedAtMs ? 'May be out of date' : `Updated ${formatTimeAgo(nowMs - updatedAtMs)}`;
  });
  if (ageText === null) return null;

  return (
    <SkyPanel radius="button" className="min-h-11 flex-row flex-wrap content-center items-center justify-end">
      <View className="min-w-44 flex-1 flex-row items-center gap-2.5 px-3 py-2">
        <Icon icon={problem?.icon ?? History} color="onBrand" size={18} />
        <SkyText variant="secondary" className="flex-1">
          {problem ? `${problem.label} · ${ageText}` : ageText}
        </SkyText>
      </View>
      {problem?.canRetry && (
        <Touchable role="button" className="min-h-11 justify-center px-3" onPress={() => void download.refresh()}>
          <SkyText variant="secondary" weight="bold">
            {download.isDownloading ? 'Trying…' : 'Try again'}
          </SkyText>
        </Touchable>
      )}
    </SkyPanel>
  );
}
