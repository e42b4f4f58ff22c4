import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useRecruiter } from '../../data/staff/useRecruiters';
import { StoredAvatar } from '../media/StoredAvatar';
import { HiringSection } from './HiringSection';
import { OwnCompanyCard } from './OwnCompanyCard';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, companyId, isAdmin } = useRecruiterSession();
  const recruiter = useRecruiter(userId).data;
  return (
    <Screen variant="tab" title={t('companies.tab.title')}>
      <OwnCompanyCard companyId={companyId} />
      <HiringSection companyId={companyId} />
      <Section title={t('companies.tab.page')}>
        <ListGroup>
          <ListRow
            icon="create-outline"
            title={t('companies.tab.editPage')}
            subtitle={t('companies.tab.editPageHint')}
            onPress={() => navigation.navigate('EditCompanyPage')}
          />
          <ListRow
            icon="business-outline"
            title={t('companies.tab.editProfile')}
            subtitle={t(isAdmin ? 'companies.tab.editProfileHint' : 'companies.tab.adminOnly')}
            trailing={isAdmin ? undefined : <Icon name="lock-closed-outline" size={16} color="muted" />}
            onPress={isAdmin ? () => navigation.navigate('EditCompanyProfile') : undefined}
          />
          <ListRow
            icon="people-outline"
            title={t('companies.tab.staff')}
            onPress={() => navigation.navigate('Staff')}
          />
        </ListGroup>
      </Section>
      <Section title={t('companies.tab.you')}>
        <ListGroup>
          <ListRow
            leading={
              <StoredAvatar
                name={recruiter?.displayName ?? ''}
                photoKey={recruiter?.photoKey ?? null}
                size={36}
              />
            }
            title={t('companies.tab.ownProfile')}
            subtitle={recruiter?.displayName}
            onPress={() => navigation.navigate('RecruiterProfile')}
          />
          <ListRow
            icon="settings-outline"
            title={t('companies.tab.settings')}
            subtitle={t('companies.tab.settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
