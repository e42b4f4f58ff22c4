import {
  composeDraft,
  EMPTY_PROMPT_ANSWERS,
  PROMPT_NAMES,
  USUAL_CHARACTER_LIMITS,
  type WritingTopic,
} from '@engawa/core';
import { mapValues } from 'es-toolkit/object';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/tokens';

function ExampleAnswer({ topic }: { topic: WritingTopic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const example = composeDraft(
    mapValues(EMPTY_PROMPT_ANSWERS, (_, name) => t(`guidance.topics.${topic}.${name}.example`)),
  );
  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          {t('guidance.usualLimit', { limit: USUAL_CHARACTER_LIMITS[topic] })}
        </Text>
        <Button
          variant="text"
          label={t(isOpen ? 'guidance.hideExample' : 'guidance.showExample')}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        />
      </Row>
      {isOpen && (
        <Card>
          <Text>{example}</Text>
        </Card>
      )}
    </>
  );
}

/** What a good answer covers. A question without a `topic` gets general advice and no example. */
export function WritingHints({ topic }: { topic: WritingTopic | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="surface">
      <Row gap="sm">
        <Icon name="bulb-outline" size={20} color="accent" />
        <Text role="heading" weight="medium" style={styles.text}>
          {t('guidance.hintsTitle')}
        </Text>
      </Row>
      {PROMPT_NAMES.map((name, index) => (
        <Row key={name} gap="md">
          <View style={styles.number}>
            <Text variant="caption" weight="bold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>
            {topic ? t(`guidance.topics.${topic}.${name}.hint`) : t(`guidance.generalHints.${name}`)}
          </Text>
        </Row>
      ))}
      {topic && <ExampleAnswer topic={topic} />}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  text: { flex: 1 },
  number: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tones.accent.background,
  },
  // Keeps the row at the height of its text although the touch target is 44.
  toggle: { marginVertical: -10 },
}));
