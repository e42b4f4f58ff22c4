import { type Role, ROLES } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Column';
import { useCallable } from '../../data/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStepBack } from '../../hooks/useStepBack';
import { JoinCompanyStep } from '../staff/JoinCompanyStep';
import { ActionError } from './ActionError';
import { AuthStep } from './AuthStep';
import { LogOutButton } from './LogOutButton';

const ROLE_ICONS = { student: 'school-outline', recruiter: 'business-outline' } as const;

export function RoleStep(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedRole, setSelectedRole] = useState<Role>('student');
  const [isJoiningCompany, setIsJoiningCompany] = useState(false);
  const chooseStudentRole = useCallable('chooseStudentRole', { showsErrorInline: true });
  useStepBack(isJoiningCompany, () => setIsJoiningCompany(false));

  function handleContinue(): void {
    if (selectedRole === 'student') chooseStudentRole.run({});
    else setIsJoiningCompany(true);
  }

  if (isJoiningCompany) return <JoinCompanyStep stepNumber={4} onBack={() => setIsJoiningCompany(false)} />;
  return (
    <AuthStep
      stepNumber={3}
      title={t('auth.role.title')}
      message={t('auth.role.message')}
      headerRight={<LogOutButton />}
      footer={
        <>
          <ActionError error={chooseStudentRole.error} onRetry={handleContinue} />
          <Button
            label={t('common.next')}
            onPress={handleContinue}
            isLoading={chooseStudentRole.isPending}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <Column role="radiogroup" aria-label={t('auth.role.title')} gap="md">
        {ROLES.map((role) => (
          <ChoiceRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`auth.role.${role}`)}
            subtitle={t(`auth.role.${role}Detail`)}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Column>
    </AuthStep>
  );
}
