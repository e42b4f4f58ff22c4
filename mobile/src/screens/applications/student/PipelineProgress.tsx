import { type ApplicationStatus, PIPELINE_STATUSES } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS } from '../../../theme/tokens';

/** Decorative: the tag beside it states the status. Renders nothing for an application that has ended early. */
export function PipelineProgress({ status }: { status: ApplicationStatus }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = PIPELINE_STATUSES.findIndex((pipelineStatus) => pipelineStatus === status);
  if (currentIndex === -1) return null;
  return (
    <Row gap="xs" align="flex-start" aria-hidden>
      {PIPELINE_STATUSES.map((pipelineStatus, index) => (
        <Column key={pipelineStatus} gap="xs" isFlexible>
          <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
          <Text
            variant="micro"
            align="center"
            maxFontSizeMultiplier={1.2}
            color={index === currentIndex ? 'accent' : 'muted'}
          >
            {t(`applications.studentStage.${pipelineStatus}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
}));
