import type { StudentSummary } from '@engawa/core';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCatalog } from '../../i18n/useCatalog';
import { StudentHeading } from './StudentHeading';

const MAX_SHOWN_CRITERION_COUNT = 3;

interface StudentCardProps {
  student: StudentSummary;
  onPress?: () => void;
}

export function StudentCard({ student, onPress }: StudentCardProps): ReactElement {
  const { t } = useTranslation();
  const { getCriterionLabel } = useCatalog();
  const { selfPrExcerpt, mediaCount } = student;
  const criteria = uniq(student.criteria).slice(0, MAX_SHOWN_CRITERION_COUNT);
  return (
    <Card onPress={onPress}>
      <StudentHeading student={student} />
      {selfPrExcerpt !== '' && <Text numberOfLines={2}>{selfPrExcerpt}</Text>}
      {(criteria.length > 0 || mediaCount > 0) && (
        <Row gap="md">
          <Row isFlexible isWrapping gap="xs">
            {criteria.map((criterion) => (
              <Tag key={criterion} label={getCriterionLabel(criterion)} />
            ))}
          </Row>
          {mediaCount > 0 && (
            <Row gap="xs" role="img" aria-label={t('students.mediaCount', { count: mediaCount })}>
              <Icon name="images-outline" size={15} color="muted" />
              <Text variant="caption" color="muted">
                {mediaCount}
              </Text>
            </Row>
          )}
        </Row>
      )}
    </Card>
  );
}
