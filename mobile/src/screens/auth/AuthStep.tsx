import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';

const SIGN_UP_STEP_COUNT = 4;

interface AuthStepProps extends Pick<
  ComponentProps<typeof Screen>,
  'headerRight' | 'onBack' | 'footer' | 'scrollViewRef' | 'children'
> {
  title: string;
  message: string;
  /** One-based. Shown only while signing up. */
  stepNumber?: number;
}

export function AuthStep({
  title,
  message,
  stepNumber,
  children,
  ...screenProps
}: AuthStepProps): ReactElement {
  return (
    <Screen {...screenProps} contentStyle={styles.content}>
      {stepNumber !== undefined && <StepIndicator stepCount={SIGN_UP_STEP_COUNT} currentStep={stepNumber} />}
      <Column gap="sm" style={styles.heading}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  heading: { marginVertical: SPACING.sm },
});
