import type { Applicant } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { StoredAvatar } from '../media/StoredAvatar';

interface ApplicantIdentityProps {
  resume: Applicant['resume'];
  isLarge?: boolean;
}

export function ApplicantIdentity({ resume, isLarge = false }: ApplicantIdentityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <StoredAvatar
        name={resume?.fullName ?? ''}
        photoKey={resume?.photoKey ?? null}
        size={isLarge ? 64 : 44}
      />
      <Column isFlexible>
        <Text
          variant={isLarge ? 'title' : 'body'}
          weight={isLarge ? 'bold' : 'medium'}
          color={resume ? 'text' : 'muted'}
          numberOfLines={isLarge ? undefined : 2}
        >
          {resume?.fullName ?? t('chat.deletedUser')}
        </Text>
        {resume && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {resume.school} · {t('students.shortGradYear', { year: resume.gradYear })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
