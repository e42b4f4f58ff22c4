import type { BookmarkTarget } from '@engawa/core';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useSession } from '../../data/auth/useSession';
import { useBookmarkToggle } from '../../data/search/useBookmarks';
import { useSignUpGate } from '../../hooks/useSignUpGate';

interface BookmarkButtonProps extends BookmarkTarget {
  /** The company's name or the posting's title, for the accessible name. */
  name: string;
  variant?: 'header' | 'floating' | 'card';
}

export function BookmarkButton({
  kind,
  targetId,
  name,
  variant = 'header',
}: BookmarkButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const runGated = useSignUpGate();
  const { isBookmarked, toggle } = useBookmarkToggle({ kind, targetId });
  if (useSession().status === 'recruiter') return null;

  function toggleBookmark(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    toggle();
  }

  const inactiveColor = variant === 'card' ? 'muted' : 'text';
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={t(isBookmarked ? 'search.bookmarks.remove' : 'search.bookmarks.add', { name })}
      color={isBookmarked ? 'accent' : inactiveColor}
      variant={variant === 'floating' ? 'floating' : 'plain'}
      iconSize={variant === 'header' ? 24 : 20}
      onPress={() => runGated('bookmark', toggleBookmark)}
    />
  );
}
