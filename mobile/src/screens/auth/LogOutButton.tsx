import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useLogOut } from '../../data/auth/useLogOut';
import { SPACING } from '../../theme/tokens';

/** For screens where the account has no drafts to lose, so it asks for no confirmation. */
export function LogOutButton(): ReactElement {
  const { t } = useTranslation();
  const logOut = useLogOut();
  return (
    <Button
      variant="text"
      label={t('auth.logOut')}
      onPress={logOut.run}
      isLoading={logOut.isPending}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
