import { isPostingOpen, type Posting, sumStatusCounts } from '@engawa/core';
import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { PostingCounts } from './postingCounts';

interface PostingSelectorProps {
  entries: PostingCounts[];
  posting: Posting;
  onSelect: (postingId: string) => void;
}

export function PostingSelector({ entries, posting, onSelect }: PostingSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatAs } = useDateFormat();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherNewCount = sumBy(entries, (entry) =>
    entry.posting === posting ? 0 : entry.statusCounts.submitted,
  );
  const deadlineText =
    posting.deadline && t('applications.company.closesOn', { date: formatAs(posting.deadline, 'date') });
  const subtitleParts = [
    t(`catalog.employmentType.${posting.employmentType}`),
    isPostingOpen(posting, now) ? deadlineText : t('applications.company.closed'),
  ];

  function selectPosting(postingId: string): void {
    setIsSheetOpen(false);
    onSelect(postingId);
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
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('applications.company.choosePosting')}
      >
        <Column>
          {entries.map(({ posting: { id, title, employmentType }, statusCounts }) => (
            <ChoiceRow
              key={id}
              variant="plain"
              title={title}
              subtitle={[
                t(`catalog.employmentType.${employmentType}`),
                t('applications.company.applicationCount', { count: sumStatusCounts(statusCounts) }),
              ].join(' · ')}
              trailing={
                statusCounts.submitted > 0 && (
                  <Tag
                    tone="accent"
                    label={t('applications.company.newCount', { newCount: statusCounts.submitted })}
                  />
                )
              }
              isSelected={id === posting.id}
              onPress={() => selectPosting(id)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
