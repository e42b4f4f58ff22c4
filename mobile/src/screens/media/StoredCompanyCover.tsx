import type { ComponentProps, ReactElement } from 'react';
import { CompanyCover } from '../../components/CompanyCover';
import { useMediaUrl } from '../../data/media/useMediaUrl';

type StoredCompanyCoverProps = Omit<ComponentProps<typeof CompanyCover>, 'imageUrl'> & {
  coverKey: string | null;
};

export function StoredCompanyCover({ coverKey, ...coverProps }: StoredCompanyCoverProps): ReactElement {
  return <CompanyCover {...coverProps} imageUrl={useMediaUrl(coverKey)} />;
}
