import type { Post } from '@campus-helper/core/api/feed';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { ContentPlaceholder } from '../../components/content-placeholder';
import { useContentSection } from '../../data/content/use-content';
import { useFeed } from '../../data/feed/use-feed';
import { Screen, useScrollProps } from '../../ui/screen';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { VirtualList, type VirtualListRef } from '../../ui/virtual-list';
import { AccountFilter } from './account-filter';
import { FeedHeader } from './feed-header';
import { FeedPlaceholder, NoAccountPosts } from './feed-placeholders';
import { PostCard } from './post-card';

const NO_POSTS: Post[] = [];

function renderPost({ item }: { item: Post }) {
  return <PostCard post={item} />;
}

export function FeedScreen() {
  const accounts = useContentSection('feedAccounts');
  const state = useFeed({ isActive: useIsFocused() && !!accounts });
  const [selectedHandle, setSelectedHandle] = useState<string | null>(null);
  const listRef = useRef<VirtualListRef<Post>>(null);
  useScrollToTop(listRef);

  const allPosts = state.feed?.posts ?? NO_POSTS;
  const hasFilter = !!accounts && accounts.length > 1 && allPosts.length > 0;
  // A content update can remove the selected account.
  const selectedAccount = hasFilter ? accounts.find(({ handle }) => handle === selectedHandle) : undefined;
  const posts = useMemo(
    () => (selectedAccount ? allPosts.filter((post) => post.accountHandle === selectedAccount.handle) : allPosts),
    [allPosts, selectedAccount],
  );

  function renderPlaceholder() {
    if (accounts === undefined) return null;
    if (accounts === null) return <ContentPlaceholder />;
    if (selectedAccount) return <NoAccountPosts account={selectedAccount} onShowAll={() => setSelectedHandle(null)} />;
    return <FeedPlaceholder state={state} accounts={accounts} />;
  }

  return (
    <Screen>
      <VirtualList
        ref={listRef}
        data={posts}
        renderItem={renderPost}
        keyExtractor={(post) => `${post.accountHandle}/${post.id}`}
        getItemType={(post) => (post.imageUrl === null ? 'text' : 'image')}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={usePullToRefresh(state.refresh)}
        ListHeaderComponent={
          <FeedHeader state={state}>
            {hasFilter && (
              <AccountFilter
                accounts={accounts}
                selectedHandle={selectedAccount?.handle ?? null}
                onSelect={setSelectedHandle}
              />
            )}
          </FeedHeader>
        }
        ListEmptyComponent={renderPlaceholder()}
        {...useScrollProps()}
      />
    </Screen>
  );
}
