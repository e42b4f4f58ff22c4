import { type ApplicationOverview, getApplicationStage } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { ApplicationDates } from '../ApplicationDates';
import { STAGE_TONES } from '../stageTones';

export function StageRow({ application }: { application: ApplicationOverview }): ReactElement {
  const { t } = useTranslation();
  const stage = getApplicationStage(application);
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Tag tone={STAGE_TONES[stage]} label={t(`applications.studentStage.${stage}`)} />
      <ApplicationDates application={application} />
    </Row>
  );
}
