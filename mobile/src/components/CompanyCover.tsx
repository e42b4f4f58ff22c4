import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getBrandStyle } from '../theme/colors';
import { Pattern } from './Pattern';
import { RemoteImage } from './RemoteImage';

interface CompanyCoverProps {
  companyId: string;
  imageUrl?: string | null;
  height: number;
  children?: ReactNode;
}

export function CompanyCover({ companyId, imageUrl, height, children }: CompanyCoverProps): ReactElement {
  const { color, pattern } = getBrandStyle(companyId);
  return (
    <View style={{ height, backgroundColor: color }}>
      <RemoteImage url={imageUrl} fallback={<Pattern name={pattern} color={color} />} />
      {children}
    </View>
  );
}
