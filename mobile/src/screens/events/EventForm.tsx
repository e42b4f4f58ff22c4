import {
  type CompanyEvent,
  createEventFormSchema,
  type EventFields,
  type EventFormValues,
  getMinCapacity,
} from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useSharedEdit } from '../../data/drafts/useSharedEdit';
import { saveEvent } from '../../data/events/saveEvent';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/useServices';
import { showSuccess } from '../../stores/feedbackStore';
import { EventFormFields } from './EventFormFields';

interface EventFormProps {
  /** The event to edit. Without one, the form creates an event. */
  event?: CompanyEvent;
  /** Read once, so that a later snapshot never overwrites typing. */
  initialValues: EventFormValues;
}

export function EventForm({ event, initialValues }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { companyId } = useRecruiterSession();
  const isOnline = useIsOnline();
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const [defaultValues] = useState(initialValues);
  const minCapacity = getMinCapacity(event);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventFormSchema(minCapacity, useNow().getTime())),
    mode: 'onTouched',
    defaultValues,
  });
  const closeScreen = useGuardedClose(formState.isDirty);
  const saveAction = useSharedEdit<EventFields>({
    getBaseValues: () => (event ? defaultValues : null),
    saveEdit: (fields, baseValues) => saveEvent(backend, { eventId, companyId }, fields, baseValues),
    onSaved() {
      showSuccess(t(event ? 'events.form.saved' : 'events.form.published'));
      closeScreen();
    },
  });
  const submitForm = handleSubmit((fields) => saveAction.run(fields));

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
