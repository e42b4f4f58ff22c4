import { profileSetupSchema } from '@engawa/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useCompleteSetup } from '../../data/auth/useCompleteSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCatalog } from '../../i18n/useCatalog';
import { SPACING } from '../../theme/tokens';
import { ActionError } from './ActionError';
import { AuthStep } from './AuthStep';
import { LogOutButton } from './LogOutButton';

export function ProfileSetupStep({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { gradYearOptions } = useCatalog();
  const completeSetup = useCompleteSetup(userId);
  const form = useForm({
    resolver: zodResolver(profileSetupSchema),
    mode: 'onTouched',
    defaultValues: { fullName: '', school: '', gradYear: null, visible: false },
  });

  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasGradYear = useWatch({ control: form.control, name: 'gradYear' }) !== null;
  // On a small screen the visibility switch is out of view, and the footer's button would skip it.
  useEffect(() => {
    if (hasGradYear) scrollViewRef.current?.scrollToEnd();
  }, [hasGradYear]);

  function handleSubmit(): void {
    void form.handleSubmit((setup) => completeSetup.run(setup))();
  }

  return (
    <AuthStep
      stepNumber={4}
      title={t('auth.setup.title')}
      message={t('auth.setup.message')}
      scrollViewRef={scrollViewRef}
      headerRight={<LogOutButton />}
      footer={
        <>
          <ActionError error={completeSetup.error} onRetry={handleSubmit} />
          <Button
            label={t('auth.setup.finish')}
            onPress={handleSubmit}
            isLoading={completeSetup.isPending}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="fullName"
        label={t('auth.setup.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('school')}
      />
      <FormTextField
        control={form.control}
        name="school"
        label={t('auth.setup.school')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormSelectField
        control={form.control}
        name="gradYear"
        label={t('auth.setup.gradYear')}
        options={gradYearOptions}
      />
      <Card style={styles.visibility}>
        <Controller
          control={form.control}
          name="visible"
          render={({ field }) => (
            <SwitchRow
              icon="eye-outline"
              title={t('auth.setup.visible')}
              subtitle={t('auth.setup.visibleDetail')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text variant="caption" color="muted">
          {t('auth.setup.shownFields')}
        </Text>
        <Text variant="caption" color="muted">
          {t('auth.setup.hiddenFields')}
        </Text>
      </Card>
    </AuthStep>
  );
}

// The switch row has its own vertical padding.
const styles = StyleSheet.create({ visibility: { gap: SPACING.sm, paddingTop: SPACING.xs } });
