import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { useMediaUrl } from '../../data/media/useMediaUrl';

type StoredAvatarProps = Omit<ComponentProps<typeof Avatar>, 'imageUrl'> & { photoKey: string | null };

export function StoredAvatar({ photoKey, ...avatarProps }: StoredAvatarProps): ReactElement {
  return <Avatar {...avatarProps} imageUrl={useMediaUrl(photoKey)} />;
}
