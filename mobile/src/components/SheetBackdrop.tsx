import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../theme/useColors';

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}
