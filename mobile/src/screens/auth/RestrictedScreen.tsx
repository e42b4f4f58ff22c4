import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSession } from '../../data/auth/useSession';
import { LogOutButton } from './LogOutButton';
import { OperatorContactCard } from './OperatorContactCard';

const JOIN_REMEDY = { labelKey: 'auth.restricted.joinCompany', routeName: 'JoinCompany' } as const;
const REMEDIES = {
  removed: JOIN_REMEDY,
  company_closed: JOIN_REMEDY,
  phone_reassigned: { labelKey: 'auth.restricted.addPhone', routeName: 'ChangePhone' },
  suspended: null,
} as const;

/** Replaces the tabs for an account that has lost access, and says why. */
export function RestrictedScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  if (session.status !== 'restricted') return null;
  const remedy = REMEDIES[session.cause];
  return (
    <Screen headerRight={<LogOutButton />}>
      <EmptyState
        tone="neutral"
        icon="lock-closed"
        title={t(`auth.restricted.${session.cause}.title`)}
        message={t(`auth.restricted.${session.cause}.message`)}
        action={
          remedy
            ? {
                label: t(remedy.labelKey),
                variant: 'primary',
                onPress: () => navigation.navigate(remedy.routeName),
              }
            : undefined
        }
      />
      <OperatorContactCard title={t('auth.restricted.contactTitle')} />
      <Button
        variant="text"
        label={t('myPage.privacyAndAccount')}
        onPress={() => navigation.navigate('PrivacyAndAccount')}
      />
    </Screen>
  );
}
