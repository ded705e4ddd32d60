import type { Post } from '@campus-helper/core/api/feed';
import Rss from 'lucide-react-native/icons/rss';
import { memo } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useOpenLink, type LinkTarget } from '../../components/use-open-link';
import { useClockValue } from '../../data/use-clock';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Avatar, PostImage } from './post-images';
import { formatPostOrigin, formatPostTime } from './post-labels';
import { splitPostText } from './post-text-segments';
import { XLogo } from './x-logo';

interface PostProps {
  post: Post;
}

/** X requires that its profiles, mentions and hashtags open in its app when that is installed. */
function getLinkTarget(url: string): LinkTarget {
  return url.startsWith('https://x.com/') ? 'system' : 'in-app-browser';
}

function PostHeader({ post }: PostProps) {
  const openLink = useOpenLink();
  const accountUrl = post.accountUrl ?? post.url;
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Touchable
        role="link"
        className="min-h-11 shrink flex-row items-center gap-2.5"
        onPress={() => openLink(accountUrl, getLinkTarget(accountUrl))}
      >
        <Avatar name={post.accountName} url={post.avatarUrl} />
        <View className="shrink">
          <Text weight="semibold">{post.accountName}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatPostOrigin(post)}
          </Text>
        </View>
      </Touchable>
      {post.source === 'x' ? <XLogo /> : <Icon icon={Rss} color="textSecondary" size={18} />}
    </View>
  );
}

function PostText({ post }: PostProps) {
  const openLink = useOpenLink();
  return (
    <Text color={post.title ? 'textSecondary' : 'text'}>
      {splitPostText(post).map(({ text, url }, index) =>
        url === null ? (
          text
        ) : (
          <Text
            key={index}
            role="link"
            weight="medium"
            color="accent"
            onPress={() => openLink(url, getLinkTarget(url))}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

function PostFooter({ post }: PostProps) {
  const { clock } = useAdapters();
  const openLink = useOpenLink();
  const time = useClockValue((nowMs) => formatPostTime(Date.parse(post.createdAt), nowMs, clock.getTimeZone()));
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Touchable
        role="link"
        aria-label={`${time}. Open post`}
        className="min-h-11 grow justify-center"
        onPress={() => openLink(post.url)}
      >
        <Text variant="secondary" color="textSecondary">
          {time}
        </Text>
      </Touchable>
      {post.source === 'x' && (
        <Touchable role="link" className="min-h-11 justify-center" onPress={() => openLink(post.url, 'system')}>
          <Text variant="secondary" weight="semibold" color="accent">
            View on X
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A tap anywhere opens the post. The card is not an accessibility element, which would hide its links on iOS. */
export const PostCard = memo(function PostCard({ post }: PostProps) {
  const openLink = useOpenLink();
  return (
    <Touchable
      role="article"
      accessible={false}
      tabIndex={-1}
      className="mb-3 rounded-card bg-surface px-4 pb-0.5 pt-3"
      onPress={() => openLink(post.url)}
    >
      <PostHeader post={post} />
      <View className="mt-2 gap-1.5">
        {post.title ? <Text variant="title">{post.title}</Text> : null}
        {post.text ? <PostText post={post} /> : null}
        {post.imageUrl !== null && <PostImage url={post.imageUrl} description={post.imageAlt} />}
      </View>
      <PostFooter post={post} />
    </Touchable>
  );
});
