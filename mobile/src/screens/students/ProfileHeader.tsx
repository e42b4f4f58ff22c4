import type { CompanyProfileView } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { StoredAvatar } from '../media/StoredAvatar';
import { describeEducation } from './describeEducation';
import { JobHuntStatusTag } from './JobHuntStatusTag';

export function ProfileHeader({ profile }: { profile: CompanyProfileView }): ReactElement {
  const { t } = useTranslation();
  const { getPrefectureLabel } = useCatalog();
  const { fullName, kana, photoKey, jobHuntStatus, prefecture } = profile;
  return (
    <Column gap="sm" align="center">
      <StoredAvatar name={fullName} photoKey={photoKey} size={96} />
      <Column>
        {kana !== '' && (
          <Text variant="caption" color="muted" align="center">
            {kana}
          </Text>
        )}
        <Text variant="title" role="heading" align="center">
          {fullName}
        </Text>
      </Column>
      <Text variant="label" weight="regular" color="muted" align="center">
        {describeEducation(t, profile)}
      </Text>
      <Row gap="sm" justify="center" isWrapping>
        {jobHuntStatus && <JobHuntStatusTag status={jobHuntStatus} />}
        {prefecture && <Tag icon="location-outline" label={getPrefectureLabel(prefecture)} />}
      </Row>
    </Column>
  );
}
