import type { EntrySheet } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { isUnsaved, useSaveState } from '../../data/drafts/useSaveState';
import { buildEntrySheetDraftKey } from '../../data/entrySheets/entrySheetDrafts';
import { useDateFormat } from '../../i18n/useDateFormat';
import { SPACING } from '../../theme/tokens';
import { getSheetProgress } from './getSheetProgress';
import { getSheetTitle } from './getSheetTitle';

interface EntrySheetCardProps {
  entrySheet: EntrySheet;
  onOpen: () => void;
  onOpenActions: () => void;
}

export function EntrySheetCard({ entrySheet, onOpen, onOpenActions }: EntrySheetCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const saveState = useSaveState(buildEntrySheetDraftKey(entrySheet.id));
  const title = getSheetTitle(t, entrySheet.title);
  const { answeredCount, questionCount } = getSheetProgress(entrySheet);
  const isComplete = questionCount > 0 && answeredCount === questionCount;

  return (
    <Card isPadded={false} style={styles.card}>
      <Row>
        <Column isFlexible>
          <ListRow
            icon={isComplete ? 'document-text-outline' : 'create-outline'}
            title={title}
            subtitle={`${t('entrySheets.progress', { answeredCount, questionCount })} · ${formatRelativeDay(entrySheet.updatedAt, 'shortDate')}`}
            trailing={
              isUnsaved(saveState) ? <Tag tone="warning" label={t('resume.drafts.notSaved')} /> : null
            }
            onPress={onOpen}
          />
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('entrySheets.actions', { title })}
          onPress={onOpenActions}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
});
