import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { useAction } from '../../data/useAction';
import type { CalendarEntry } from '../../services/meetings/Calendar';
import { useServices } from '../../services/useServices';
import { showFailure } from '../../stores/feedbackStore';

export function AddToCalendarButton({ entry }: { entry: CalendarEntry }): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const addAction = useAction(async () => {
    if ((await calendar.presentEntry(entry)) === 'presented') return;
    showFailure(t('meetings.calendarDenied'), {
      label: t('meetings.openSettings'),
      onPress: () => void Linking.openSettings(),
    });
  });
  return (
    <Button
      variant="secondary"
      size="medium"
      icon="calendar-outline"
      label={t('meetings.addToCalendar')}
      onPress={() => addAction.run()}
    />
  );
}
