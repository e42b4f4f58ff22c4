import { INTEREST_LIFETIME_DAYS, MAX_INTEREST_MESSAGE_LENGTH, offerFormSchema } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { callFunction } from '../../data/callFunction';
import { useRemainingOfferCount } from '../../data/interests/useRemainingOfferCount';
import { useStudentView } from '../../data/students/useStudentView';
import type { ScreenProps } from '../../navigation/rootParams';
import { useServices } from '../../services/useServices';
import { StudentHeading } from '../students/StudentHeading';
import { StudentQueryView } from '../students/StudentQueryView';
import { OfferQuotaNotice } from './OfferQuotaNotice';
import { SendFooter } from './SendFooter';
import { useInterestForm } from './useInterestForm';

export function SendOfferScreen({ route }: ScreenProps<'SendOffer'>): ReactElement {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const { backend } = useServices();
  const studentQuery = useStudentView(studentId);
  const hasNoOffersLeft = useRemainingOfferCount() === 0;
  const form = useInterestForm({
    recipientId: studentId,
    schema: offerFormSchema,
    sendInterest: (message) => callFunction(backend, 'sendOffer', { studentId, message }),
    successMessage: t('interests.offer.done'),
  });

  return (
    <Screen
      title={t('interests.offer.title')}
      footer={
        studentQuery.data && (
          <SendFooter form={form} label={t('interests.offer.send')} isDisabled={hasNoOffersLeft} />
        )
      }
    >
      <StudentQueryView query={studentQuery}>
        {({ profile }) => (
          <>
            <Card>
              <StudentHeading student={profile} />
            </Card>
            <OfferQuotaNotice />
            <FormTextField
              control={form.control}
              name="message"
              label={t('interests.message')}
              placeholder={t('interests.offer.placeholder')}
              characterLimit={MAX_INTEREST_MESSAGE_LENGTH}
              isMultiline
            />
            <Text variant="caption" color="muted">
              {t('interests.offer.explanation', { dayCount: INTEREST_LIFETIME_DAYS })}
            </Text>
          </>
        )}
      </StudentQueryView>
    </Screen>
  );
}
