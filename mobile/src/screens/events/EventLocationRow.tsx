import type { CompanyEvent } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useEventLocation } from '../../data/events/useEventLocation';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACING } from '../../theme/tokens';
import { LinkedText } from '../chat/LinkedText';

/** For an online event, render it only for a user who may read the link. */
export function EventLocationRow({ event }: { event: CompanyEvent }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: location, error, refetch } = useEventLocation(event);
  const icon = event.isOnline ? 'videocam-outline' : 'location-outline';
  const label = t(event.isOnline ? 'events.link' : 'events.address');

  if (location === undefined) {
    const retryButton = <Button variant="text" label={t('common.retry')} onPress={() => void refetch()} />;
    return (
      <ListRow
        icon={icon}
        title={label}
        subtitle={error ? getErrorMessage(error) : undefined}
        trailing={error ? retryButton : <Spinner />}
      />
    );
  }
  return (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} />
      <Column isFlexible>
        <LinkedText selectable weight="medium" text={location} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
