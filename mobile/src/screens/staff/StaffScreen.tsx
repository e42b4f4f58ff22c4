import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useRecruiterSession } from '../../data/auth/useSession';
import { useInvites } from '../../data/staff/useInvites';
import { useCompanyRecruiters } from '../../data/staff/useRecruiters';
import { InvitesSection } from './InvitesSection';
import { StaffRow } from './StaffRow';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { companyId, isAdmin } = useRecruiterSession();
  const recruitersQuery = useCompanyRecruiters(companyId);
  const invitesQuery = useInvites(companyId, isAdmin);
  return (
    <Screen title={t('staff.title')} onRefresh={recruitersQuery.refetch}>
      <QueryView query={recruitersQuery} skeleton="row">
        {(recruiters) => (
          <>
            <ListGroup>
              {recruiters.map((recruiter) => (
                <StaffRow key={recruiter.id} recruiter={recruiter} />
              ))}
            </ListGroup>
            {isAdmin ? (
              <InvitesSection invitesQuery={invitesQuery} />
            ) : (
              <Notice tone="neutral" icon="information-circle-outline" message={t('staff.adminsOnly')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
