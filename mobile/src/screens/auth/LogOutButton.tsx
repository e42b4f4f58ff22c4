import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../theme/tokens';
import { useConfirmedLogOut } from './useConfirmedLogOut';

export function LogOutButton(): ReactElement {
  const { t } = useTranslation();
  const { confirmLogOut, isPending } = useConfirmedLogOut();
  return (
    <Button
      variant="text"
      label={t('auth.logOut')}
      onPress={confirmLogOut}
      isLoading={isPending}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
