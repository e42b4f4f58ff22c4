import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';
import { Row } from './Row';

interface StepIndicatorProps {
  stepCount: number;
  /** One-based. */
  currentStep: number;
}

export function StepIndicator({ stepCount, currentStep }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { currentStep, stepCount })}
      gap="xs"
    >
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.reachedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  reachedStep: { backgroundColor: colors.accent },
}));
