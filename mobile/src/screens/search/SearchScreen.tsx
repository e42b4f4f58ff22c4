import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSignUpGate } from '../../hooks/useSignUpGate';
import { SPACING } from '../../theme/tokens';
import { KeywordField } from './KeywordField';
import { SearchFilterChips } from './SearchFilterChips';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGated = useSignUpGate();
  return (
    <Screen
      variant="tab"
      title={t('search.title')}
      isScrollable={false}
      headerRight={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('search.events')}
            onPress={() => runGated('events', () => navigation.navigate('Events', {}))}
          />
          <IconButton
            icon="bookmark-outline"
            label={t('search.bookmarks.title')}
            onPress={() => runGated('bookmark', () => navigation.navigate('Bookmarks'))}
          />
        </>
      }
    >
      <Column gap="md" style={styles.controls}>
        <KeywordField />
        <SearchFilterChips />
      </Column>
      <SearchResults />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
