import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getTextColor, type TextColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export function Spinner({ color = 'accent' }: { color?: TextColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      role="progressbar"
      aria-label={t('common.loading')}
      color={getTextColor(colors, color)}
    />
  );
}
