import { INTEREST_LIFETIME_DAYS, MAX_INTEREST_MESSAGE_LENGTH, wantToTalkFormSchema } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { callFunction } from '../../data/callFunction';
import { useCompany } from '../../data/companies/useCompany';
import { useStudentProfile } from '../../data/resume/useStudentProfile';
import type { ScreenProps } from '../../navigation/rootParams';
import { useServices } from '../../services/useServices';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';
import { CardHeading } from './CardHeading';
import { SendFooter } from './SendFooter';
import { useInterestForm } from './useInterestForm';

export function WantToTalkScreen({ navigation, route }: ScreenProps<'WantToTalk'>): ReactElement {
  const { companyId } = route.params;
  const { t } = useTranslation();
  const { backend } = useServices();
  const companyQuery = useCompany(companyId);
  const isHidden = useStudentProfile().data?.visible === false;
  const form = useInterestForm({
    recipientId: companyId,
    schema: wantToTalkFormSchema,
    sendInterest: (message) => callFunction(backend, 'sendWantToTalk', { companyId, message }),
    successMessage: t('interests.wantToTalk.done'),
  });

  return (
    <Screen
      title={t('interests.direction.want_to_talk')}
      footer={companyQuery.data && <SendFooter form={form} label={t('interests.wantToTalk.send')} />}
    >
      <QueryView query={companyQuery} skeleton="detail">
        {({ name, logoKey }) => (
          <>
            <Card>
              <CardHeading
                picture={<StoredCompanyLogo companyId={companyId} name={name} logoKey={logoKey} />}
                title={name}
                subtitle={t('interests.wantToTalk.explanation', { dayCount: INTEREST_LIFETIME_DAYS })}
              />
            </Card>
            <Notice
              tone={isHidden ? 'warning' : 'neutral'}
              icon="eye-outline"
              message={t(`interests.wantToTalk.${isHidden ? 'hiddenNotice' : 'visibleNotice'}`, { name })}
              action={{
                label: t('interests.wantToTalk.preview'),
                onPress: () => navigation.navigate('ProfilePreview'),
              }}
            />
            <FormTextField
              control={form.control}
              name="message"
              label={t('interests.message')}
              placeholder={t('interests.wantToTalk.placeholder')}
              characterLimit={MAX_INTEREST_MESSAGE_LENGTH}
              isMultiline
              isOptional
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
