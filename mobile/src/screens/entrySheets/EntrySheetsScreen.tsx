import type { EntrySheet } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useEntrySheetList } from '../../data/entrySheets/useEntrySheets';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { EntrySheetCard } from './EntrySheetCard';
import { getSheetTitle } from './getSheetTitle';
import { useEntrySheetActions } from './useEntrySheetActions';

export function EntrySheetsScreen({ navigation }: ScreenProps<'EntrySheets'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = useEntrySheetList();
  const { duplicateSheet, deleteSheet } = useEntrySheetActions();
  const [actionTarget, setActionTarget] = useState<EntrySheet | null>(null);

  const footer = (
    <Button
      icon="add"
      label={t('entrySheets.create')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('NewEntrySheet')}
    />
  );

  return (
    <Screen title={t('entrySheets.title')} footer={footer} isScrollable={false}>
      <PagedList
        list={list}
        skeleton="row"
        header={isOnline ? undefined : <Notice tone="neutral" message={t('entrySheets.needsConnection')} />}
        keyExtractor={({ id }) => id}
        renderItem={(entrySheet) => (
          <EntrySheetCard
            entrySheet={entrySheet}
            onOpen={() => navigation.navigate('EntrySheet', { entrySheetId: entrySheet.id })}
            onOpenActions={() => setActionTarget(entrySheet)}
          />
        )}
        empty={
          <EmptyState
            icon="document-text"
            title={t('entrySheets.emptyTitle')}
            message={t('entrySheets.emptyMessage')}
          />
        }
      />
      {actionTarget && (
        <ActionSheet
          isOpen
          onClose={() => setActionTarget(null)}
          title={getSheetTitle(t, actionTarget.title)}
          actions={[
            {
              icon: 'copy-outline',
              label: t('entrySheets.duplicate'),
              needsNetwork: true,
              onPress: () => duplicateSheet(actionTarget),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              needsNetwork: true,
              onPress: () => void deleteSheet(actionTarget),
            },
          ]}
        />
      )}
    </Screen>
  );
}
