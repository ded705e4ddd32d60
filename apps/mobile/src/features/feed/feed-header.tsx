import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { getRefreshProblem } from '../../components/refresh-problem';
import type { FeedState } from '../../data/feed/use-feed';
import { useToday } from '../../data/use-clock';
import { useIsOnline } from '../../data/use-is-online';
import { formatPastTime } from '../../format/dates';
import { Badge } from '../../ui/badge';
import { LargeTitle } from '../../ui/headers';
import { Notice } from '../../ui/notice';

/** The time of the last update is a quiet line above the title, and a banner while a refresh is impossible. */
export function FeedHeader({ state, children }: PropsWithChildren<{ state: FeedState }>) {
  const { feed, updatedAtMs, error, isDownloading, refresh } = state;
  const { clock } = useAdapters();
  const today = useToday();
  const problem = getRefreshProblem(useIsOnline(), error);
  const updateText =
    updatedAtMs === null ? undefined : `Updated ${formatPastTime(updatedAtMs, today, clock.getTimeZone())}`;
  const retryAction = { label: isDownloading ? 'Trying…' : 'Try again', onPress: () => void refresh() };

  return (
    <View className="gap-2 pb-2">
      <LargeTitle
        title="Feed"
        overline={problem ? undefined : updateText}
        trailing={
          feed?.isSample && (
            <View className="pb-1.5">
              <Badge label="Sample posts" tone="warning" />
            </View>
          )
        }
      />
      {problem && updateText ? (
        <Notice icon={problem.icon} action={problem.canRetry ? retryAction : undefined}>
          {problem.label} · {updateText}
        </Notice>
      ) : null}
      {children}
    </View>
  );
}
