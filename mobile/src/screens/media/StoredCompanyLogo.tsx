import type { ComponentProps, ReactElement } from 'react';
import { CompanyLogo } from '../../components/CompanyLogo';
import { useMediaUrl } from '../../data/media/useMediaUrl';

type StoredCompanyLogoProps = Omit<ComponentProps<typeof CompanyLogo>, 'imageUrl'> & {
  logoKey: string | null;
};

export function StoredCompanyLogo({ logoKey, ...logoProps }: StoredCompanyLogoProps): ReactElement {
  return <CompanyLogo {...logoProps} imageUrl={useMediaUrl(logoKey)} />;
}
