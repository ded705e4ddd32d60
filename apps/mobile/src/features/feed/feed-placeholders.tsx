import type { FeedAccount } from '@campus-helper/core/content/schema';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useOpenLink } from '../../components/use-open-link';
import type { FeedState } from '../../data/feed/use-feed';
import { useIsOnline } from '../../data/use-is-online';
import { RowCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SectionLabel } from '../../ui/headers';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { formatHandle } from './post-labels';

const SKELETON_POST_COUNT = 4;

function FeedSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: SKELETON_POST_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5 rounded-card bg-surface p-4">
          <View className="mb-1 flex-row items-center gap-2.5">
            <View className="size-10 rounded-full bg-fill" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-fill" />
              <View className="h-3 w-1/4 rounded-full bg-fill" />
            </View>
          </View>
          <View className="h-3.5 rounded-full bg-fill" />
          <View className="h-3.5 w-3/4 rounded-full bg-fill" />
        </View>
      ))}
    </View>
  );
}

/** Without a feed, the campus's accounts can still be read on X itself. */
function ProfileLinks({ accounts }: { accounts: FeedAccount[] }) {
  const openLink = useOpenLink();
  const xAccounts = accounts.filter((account) => !account.feedUrl);
  if (xAccounts.length === 0) return null;
  return (
    <View>
      <SectionLabel title="Campus accounts on X" />
      <RowCard>
        {xAccounts.map(({ handle, displayName }) => (
          <ListRow
            key={handle}
            title={displayName}
            subtitle={formatHandle(handle)}
            trailing={<Icon icon={ArrowUpRight} color="textSecondary" size={18} />}
            onPress={() => openLink(`https://x.com/${encodeURIComponent(handle.replace(/^@/, ''))}`, 'system')}
          />
        ))}
      </RowCard>
    </View>
  );
}

/** Takes the position of the posts while there is none to show. */
export function FeedPlaceholder({ state, accounts }: { state: FeedState; accounts: FeedAccount[] }) {
  const isOnline = useIsOnline();
  if (state.isLoading) return <FeedSkeleton />;

  const retry = { onPress: () => void state.refresh(), isBusy: state.isDownloading };
  if (state.hasNoSource) {
    return (
      <>
        <EmptyState
          icon={Newspaper}
          title="No campus feed yet"
          message="Your campus hasn’t connected its news to this app."
          action={{ label: 'Check again', ...retry }}
        />
        <ProfileLinks accounts={accounts} />
      </>
    );
  }
  if (state.feed) {
    return (
      <EmptyState
        icon={Newspaper}
        title="No posts yet"
        message="News from campus accounts will show up here."
        action={{ label: 'Check again', ...retry }}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? CloudOff : WifiOff}
      title={isOnline ? 'Couldn’t load the feed' : 'You’re offline'}
      message={isOnline ? 'Please try again in a few minutes.' : 'Posts will load when you’re connected again.'}
      action={{ label: 'Try again', ...retry }}
    />
  );
}

export function NoAccountPosts({ account, onShowAll }: { account: FeedAccount; onShowAll: () => void }) {
  return (
    <EmptyState
      icon={Newspaper}
      title={`No recent posts from ${account.displayName}`}
      action={{ label: 'Show all posts', onPress: onShowAll }}
    />
  );
}
