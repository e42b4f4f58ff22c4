import {
  createProposalFormSchema,
  MAX_MEETING_LOCATION_LENGTH,
  MEETING_DURATIONS_MINUTES,
  MEETING_KINDS,
  type MeetingProposal,
} from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Column';
import { FormSelectField } from '../../components/FormSelectField';
import { Screen } from '../../components/Screen';
import { useUpcomingMeetings } from '../../data/meetings/useUpcomingMeetings';
import { useCallable } from '../../data/useAction';
import { useGuardedClose } from '../../hooks/useGuardedClose';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/rootParams';
import { getDefaultDateTime } from './DateTimeField';
import { LocationFields } from './LocationFields';
import { ProposedTimesField } from './ProposedTimesField';

function KindField({ control }: { control: Control<MeetingProposal> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'kind' });
  return (
    <Column role="radiogroup" aria-label={t('meetings.propose.kind')} gap="sm">
      {MEETING_KINDS.map((kind) => (
        <ChoiceRow
          key={kind}
          title={t(`meetings.kind.${kind}`)}
          subtitle={t(`meetings.kindDescription.${kind}`)}
          isSelected={field.value === kind}
          onPress={() => field.onChange(kind)}
        />
      ))}
    </Column>
  );
}

export function ProposeMeetingScreen({ route }: ScreenProps<'ProposeMeeting'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [meetingId] = useState(() => randomUUID());
  const [defaultValues] = useState<MeetingProposal>(() => ({
    kind: 'casual',
    durationMinutes: 30,
    isOnline: true,
    location: '',
    proposedTimes: [getDefaultDateTime()],
  }));
  const schema = createProposalFormSchema(useUpcomingMeetings().data ?? [], useNow().getTime());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    mode: 'all',
    defaultValues,
  });
  const closeScreen = useGuardedClose(formState.isDirty);
  const proposeAction = useCallable('proposeMeeting', { onSuccess: closeScreen });
  const submitProposal = handleSubmit((proposal) =>
    proposeAction.run({ ...proposal, meetingId, studentId: route.params.studentId }),
  );

  return (
    <Screen
      title={t('meetings.propose.title')}
      footer={
        <Button
          label={t('meetings.propose.submit')}
          isLoading={proposeAction.isPending}
          isDisabled={!isOnline}
          onPress={() => void submitProposal()}
        />
      }
    >
      <KindField control={control} />
      <ProposedTimesField control={control} />
      <FormSelectField
        control={control}
        name="durationMinutes"
        label={t('meetings.propose.duration')}
        options={MEETING_DURATIONS_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('meetings.duration', { minutes }),
        }))}
      />
      <LocationFields control={control} characterLimit={MAX_MEETING_LOCATION_LENGTH} />
    </Screen>
  );
}
