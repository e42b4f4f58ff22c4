import { MAX_PROPOSED_TIME_COUNT, type MeetingProposal } from '@engawa/core';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { DateTimeField } from './DateTimeField';

export function ProposedTimesField({ control }: { control: Control<MeetingProposal> }): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const { field, formState } = useController({ control, name: 'proposedTimes' });
  const times = field.value;

  function setTimes(newTimes: number[]): void {
    field.onChange(newTimes);
    field.onBlur();
  }

  return (
    <Section
      title={t('meetings.propose.times')}
      description={t('meetings.propose.timesHint', { limit: MAX_PROPOSED_TIME_COUNT })}
    >
      {times.map((time, index) => (
        <DateTimeField
          key={index}
          label={t('meetings.propose.timeLabel', { number: index + 1 })}
          value={time}
          onChange={(newTime) =>
            setTimes(times.map((oldTime, timeIndex) => (timeIndex === index ? newTime : oldTime)))
          }
          errorMessage={getValidationMessage(formState.errors.proposedTimes?.[index]?.message)}
          trailing={
            times.length > 1 && (
              <IconButton
                icon="close"
                color="muted"
                label={t('meetings.propose.removeTime', { number: index + 1 })}
                onPress={() => setTimes(times.filter((_time, timeIndex) => timeIndex !== index))}
              />
            )
          }
        />
      ))}
      {times.length < MAX_PROPOSED_TIME_COUNT && (
        <Button
          variant="secondary"
          size="medium"
          icon="add"
          label={t('meetings.propose.addTime')}
          onPress={() => setTimes([...times, addDays(Math.max(...times), 1).getTime()])}
        />
      )}
    </Section>
  );
}
