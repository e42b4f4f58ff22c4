import {
  type ApplicationCounts,
  countNewApplications,
  getStatusCounts,
  isPostingOpen,
  type Posting,
} from '@engawa/core';
import { compact } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { PostingSheet } from './PostingSheet';

interface PostingSelectorProps {
  counts: ApplicationCounts | null;
  posting: Posting;
  onSelect: (posting: Posting) => void;
}

export function PostingSelector({ counts, posting, onSelect }: PostingSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherNewCount = countNewApplications(counts) - getStatusCounts(counts, posting.id).submitted;
  const deadlineText =
    posting.deadline && t('applications.company.closesOn', { date: formatAs(posting.deadline, 'date') });
  const subtitleParts = [
    t(`catalog.employmentType.${posting.employmentType}`),
    isPostingOpen(posting, now) ? deadlineText : t('applications.company.closed'),
  ];

  function selectPosting(nextPosting: Posting): void {
    setIsSheetOpen(false);
    onSelect(nextPosting);
  }

  return (
    <>
      <Touchable
        aria-expanded={isSheetOpen}
        accessibilityHint={t('applications.company.choosePosting')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="heading">{posting.title}</Text>
            <Text variant="caption" color="muted">
              {compact(subtitleParts).join(' · ')}
            </Text>
            {otherNewCount > 0 && (
              <Text variant="caption" color="accent">
                {t('applications.company.otherNew', { newCount: otherNewCount })}
              </Text>
            )}
          </Column>
          <Icon name="chevron-down" color="muted" />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <PostingSheet
          counts={counts}
          selectedPosting={posting}
          onSelect={selectPosting}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
