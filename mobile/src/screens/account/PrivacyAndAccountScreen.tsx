import { formatPhoneNumber } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useOptionalMemberSession } from '../../data/auth/useSession';
import type { ScreenProps } from '../../navigation/rootParams';
import { OperatorContactCard } from '../auth/OperatorContactCard';
import { ExportDataRow } from './ExportDataRow';
import { useOpenLegalPage } from './useOpenLegalPage';

const LEGAL_ROWS = [
  { pageName: 'terms', icon: 'document-text-outline' },
  { pageName: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

export function PrivacyAndAccountScreen({ navigation }: ScreenProps<'PrivacyAndAccount'>): ReactElement {
  const { t } = useTranslation();
  const member = useOptionalMemberSession();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen title={t('myPage.privacyAndAccount')}>
      <ListGroup>
        {member && (
          <ListRow
            icon="call-outline"
            title={t('account.changePhone')}
            subtitle={formatPhoneNumber(member.phone)}
            onPress={() => navigation.navigate('ChangePhone')}
          />
        )}
        {member && (
          <ListRow
            icon="ban-outline"
            title={t(`account.blockList.${member.status}.title`)}
            onPress={() => navigation.navigate('BlockList')}
          />
        )}
        <ExportDataRow />
      </ListGroup>
      <ListGroup>
        {LEGAL_ROWS.map(({ pageName, icon }) => (
          <ListRow
            key={pageName}
            icon={icon}
            title={t(`account.legal.${pageName}`)}
            trailing={<Icon name="open-outline" size={16} color="muted" />}
            onPress={() => openLegalPage(pageName)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
          isDestructive
        />
      </ListGroup>
      {member && <OperatorContactCard title={t('account.contactTitle')} />}
    </Screen>
  );
}
