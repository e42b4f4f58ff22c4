import { type AnsweredQuestion, type AnswerWarning, MAX_ANSWER_LENGTH } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CharacterCounter } from '../../components/CharacterCounter';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { AnswerWarnings } from '../guidance/AnswerWarnings';

interface ReviewCardProps {
  question: AnsweredQuestion;
  /** One-based. */
  number: number;
  warnings: AnswerWarning[];
  onEditAnswer: () => void;
  onOpenActions: () => void;
}

export function ReviewCard({
  question: { q, a, characterLimit },
  number,
  warnings,
  onEditAnswer,
  onOpenActions,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Text variant="caption" weight="bold" color="accent">
          {t('entrySheets.questionNumber', { number })}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          color="muted"
          label={t('entrySheets.questionActions', { number })}
          onPress={onOpenActions}
        />
      </Row>
      <Touchable
        accessibilityHint={t('entrySheets.editAnswer', { number })}
        onPress={onEditAnswer}
        style={styles.body}
      >
        <Text weight="bold">{q}</Text>
        {a.trim() !== '' && <Text>{a}</Text>}
        <AnswerWarnings warnings={warnings} />
        <Row gap="sm" justify={warnings.length === 0 ? 'space-between' : 'flex-end'} isWrapping>
          {warnings.length === 0 && (
            <Tag tone="success" icon="checkmark" label={t('entrySheets.noWarnings')} />
          )}
          <CharacterCounter text={a} limit={characterLimit ?? MAX_ANSWER_LENGTH} />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the row at the height of its text although the button's touch target is 44.
  header: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
  body: { gap: SPACING.sm },
});
