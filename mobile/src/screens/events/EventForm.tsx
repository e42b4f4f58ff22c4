import {
  buildEventFormValues,
  type CompanyEvent,
  createEventFormSchema,
  type EventFields,
  type EventFormValues,
  getMinCapacity,
} from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { saveEvent } from '../../data/events/saveEvent';
import { useAction } from '../../data/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/useServices';
import { showSuccess } from '../../stores/feedbackStore';
import { getDefaultDateTime } from '../meetings/DateTimeField';
import { EventFormFields } from './EventFormFields';

function buildNewEventValues(): EventFormValues {
  return {
    title: '',
    description: '',
    startsAt: getDefaultDateTime(),
    durationMinutes: 60,
    isOnline: false,
    location: '',
    capacity: '20',
  };
}

/** A whole screen. It creates an event unless it is given one to edit. */
export function EventForm({ event }: { event?: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const { companyId } = useRecruiterSession();
  const isOnline = useIsOnline();
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const [defaultValues] = useState(() => (event ? buildEventFormValues(event) : buildNewEventValues()));
  const [isSaved, setIsSaved] = useState(false);
  const minCapacity = getMinCapacity(event);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventFormSchema(minCapacity, useNow().getTime())),
    mode: 'onTouched',
    defaultValues,
  });
  const saveAction = useAction((fields: EventFields) => saveEvent(backend, { eventId, companyId }, fields), {
    onSuccess: () => {
      showSuccess(t(event ? 'events.form.saved' : 'events.form.published'));
      setIsSaved(true);
    },
  });
  const submitForm = handleSubmit((fields) => saveAction.run(fields));

  useDiscardGuard(formState.isDirty && !isSaved);
  // Closes after the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      title={t(event ? 'events.form.editTitle' : 'events.form.newTitle')}
      footer={
        <Button
          label={t(event ? 'common.save' : 'events.form.publish')}
          isLoading={saveAction.isPending}
          isDisabled={!isOnline}
          onPress={() => void submitForm()}
        />
      }
    >
      {!!event?.reservationCount && (
        <Notice
          tone="accent"
          icon="notifications-outline"
          message={t('events.form.changeNotice', { count: event.reservationCount })}
        />
      )}
      <EventFormFields control={control} minCapacity={minCapacity} />
    </Screen>
  );
}
