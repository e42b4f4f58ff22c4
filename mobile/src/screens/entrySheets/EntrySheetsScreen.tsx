import type { EntrySheet } from '@engawa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useEntrySheets } from '../../data/entrySheets/useEntrySheets';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/rootParams';
import { EntrySheetCard } from './EntrySheetCard';
import { useEntrySheetActions } from './useEntrySheetActions';

export function EntrySheetsScreen({ navigation }: ScreenProps<'EntrySheets'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheetsQuery = useEntrySheets();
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
    <Screen title={t('entrySheets.title')} footer={footer} onRefresh={sheetsQuery.refetch}>
      {!isOnline && <Notice tone="neutral" message={t('entrySheets.needsConnection')} />}
      <QueryView query={sheetsQuery} skeleton="row">
        {(entrySheets) =>
          entrySheets.length === 0 ? (
            <EmptyState
              icon="document-text"
              title={t('entrySheets.emptyTitle')}
              message={t('entrySheets.emptyMessage')}
            />
          ) : (
            entrySheets.map((entrySheet) => (
              <EntrySheetCard
                key={entrySheet.id}
                entrySheet={entrySheet}
                onOpen={() => navigation.navigate('EntrySheet', { entrySheetId: entrySheet.id })}
                onOpenActions={() => setActionTarget(entrySheet)}
              />
            ))
          )
        }
      </QueryView>
      {actionTarget && (
        <ActionSheet
          isOpen
          onClose={() => setActionTarget(null)}
          title={actionTarget.title}
          actions={[
            {
              icon: 'copy-outline',
              label: t('entrySheets.duplicate'),
              onPress: () => duplicateSheet(actionTarget),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => void deleteSheet(actionTarget),
            },
          ]}
        />
      )}
    </Screen>
  );
}
