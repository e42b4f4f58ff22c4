import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../mobile/src/components/Button';
import { Sheet } from '../../mobile/src/components/Sheet';
import type { DateTimePickerProps } from '../../mobile/src/services/meetings/DateTimePicker';
import { RADIUS, SPACING } from '../../mobile/src/theme/tokens';
import { useColors } from '../../mobile/src/theme/useColors';

export function BrowserDateTimePicker({
  title,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [localDateTime, setLocalDateTime] = useState(format(initialValue, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label={title}
        value={localDateTime}
        onChange={(event) => setLocalDateTime(event.target.value)}
        style={{
          padding: SPACING.md,
          border: 0,
          borderRadius: RADIUS.field,
          background: colors.surface,
          color: colors.text,
          colorScheme: colors.isDark ? 'dark' : 'light',
          font: '16px Roboto, sans-serif',
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={localDateTime === ''}
        onPress={() => onConfirm(new Date(localDateTime).getTime())}
      />
    </Sheet>
  );
}
