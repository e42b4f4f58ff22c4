import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { resolveConfirmation, type ConfirmationRequest } from '../stores/feedbackStore';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

export function ConfirmationDialog({ request }: { request: ConfirmationRequest }): ReactElement {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive = false } = request;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog visible onDismiss={() => resolveConfirmation('dismissed')} style={styles.dialog}>
      <Column role="alertdialog" aria-label={title} gap="xl" style={styles.content}>
        {/* Only the text scrolls, so the buttons stay visible at large text sizes. */}
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.texts}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolveConfirmation('confirmed')}
          />
          <Button variant="secondary" label={cancelLabel} onPress={() => resolveConfirmation('declined')} />
        </Column>
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: RADIUS.sheet },
  content: { flexShrink: 1, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  texts: { gap: SPACING.sm },
});
