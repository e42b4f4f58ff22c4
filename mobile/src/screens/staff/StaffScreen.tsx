import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useCompany } from '../../data/companies/useCompany';
import { useInvites } from '../../data/staff/useInvites';
import { useCompanyRecruiters } from '../../data/staff/useRecruiters';
import { InvitesSection } from './InvitesSection';
import { ShowMoreButton } from './ShowMoreButton';
import { StaffRow } from './StaffRow';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId, isAdmin } = useRecruiterSession();
  const staffList = useCompanyRecruiters(companyId);
  const inviteList = useInvites(companyId, isAdmin);
  const companyName = useCompany(companyId).data?.name ?? '';
  return (
    <Screen title={t('staff.title')} onRefresh={staffList.refetch}>
      <QueryView query={{ ...staffList, data: staffList.items }} skeleton="row">
        {(recruiters) => (
          <>
            <ListGroup>
              {recruiters.map((recruiter) => (
                <StaffRow key={recruiter.id} recruiter={recruiter} />
              ))}
            </ListGroup>
            <ShowMoreButton list={staffList} label={t('staff.showMore')} />
            {isAdmin ? (
              <InvitesSection inviteList={inviteList} companyName={companyName} />
            ) : (
              <Notice tone="neutral" icon="information-circle-outline" message={t('staff.adminsOnly')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
