import {
  type Applicant,
  type ApplicationStatus,
  COMPANY_TRANSITIONS,
  getApplicationStage,
} from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Tag } from '../../../components/Tag';
import { useCallable } from '../../../data/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { requestConfirmation, showSuccess } from '../../../stores/feedbackStore';
import { STAGE_TONES } from '../stageTones';
import { StatusDropdown } from './StatusDropdown';
import { StatusPill } from './StatusPill';
import { StatusWheel } from './StatusWheel';

/** The status, as a dropdown while the company can change it. */
export function StatusControl({ applicant }: { applicant: Applicant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: applicationId, resume } = applicant;
  const name = resume?.fullName ?? '';
  const action = useCallable('setApplicationStatus', {
    onSuccess: ({ threadId }, { status }) => {
      // The user may have moved on while the change was being sent.
      if (threadId !== null && navigation.isFocused()) navigation.navigate('Chat', { threadId });
      showSuccess(
        t('applications.company.statusChanged', { name, status: t(`applications.stage.${status}`) }),
      );
    },
  });

  async function confirmStatus(status: ApplicationStatus): Promise<boolean> {
    if (status !== 'offer' && status !== 'rejected') return true;
    return requestConfirmation({
      title: t(`applications.company.confirm.${status}.title`, { name }),
      message: t(`applications.company.confirm.${status}.message`),
      confirmLabel: t(`applications.company.confirm.${status}.action`),
      isDestructive: status === 'rejected',
    });
  }

  async function changeStatus(status: ApplicationStatus): Promise<void> {
    if (status === applicant.status || !(await confirmStatus(status))) return;
    action.run({ applicationId, expectedStatus: applicant.status, status });
  }

  const stage = getApplicationStage(applicant);
  const stageProps = { tone: STAGE_TONES[stage], label: t(`applications.stage.${stage}`) };
  const nextStatuses = COMPANY_TRANSITIONS[applicant.status];
  if (resume === null || nextStatuses.length === 0) return <Tag {...stageProps} />;

  // On iOS the picker is a wheel, which needs a sheet.
  const StatusPicker = Platform.OS === 'ios' ? StatusWheel : StatusDropdown;
  return (
    <StatusPicker
      label={t('applications.company.statusLabel', { name })}
      status={applicant.status}
      options={[applicant.status, ...nextStatuses].map((value) => ({
        value,
        label: t(`applications.stage.${value}`),
      }))}
      isDisabled={!isOnline || action.isPending}
      onChange={(status) => void changeStatus(status)}
    >
      <StatusPill {...stageProps} isLoading={action.isPending} hasChevron={isOnline} />
    </StatusPicker>
  );
}
