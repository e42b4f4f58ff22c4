import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { StudentTabParams } from '../../navigation/tabParams';
import { LanguageButton } from './LanguageButton';

export const GATED_TABS = {
  Offers: { gatedAction: 'offers', icon: 'mail' },
  Talk: { gatedAction: 'talk', icon: 'chatbubbles' },
  Resume: { gatedAction: 'resume', icon: 'document-text' },
  MyPage: { gatedAction: 'myPage', icon: 'person' },
} as const;

/** What a guest sees, under the sign-up sheet, on a tab that needs an account. */
export function GuestTabScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute<RouteProp<StudentTabParams, keyof typeof GATED_TABS>>();
  const { gatedAction, icon } = GATED_TABS[route.name];
  return (
    <Screen variant="tab" title={t(`navigation.${gatedAction}`)}>
      <EmptyState
        icon={icon}
        title={t(`auth.guestTab.${gatedAction}`)}
        action={{
          label: t('auth.guestTab.start'),
          variant: 'primary',
          onPress: () => navigation.navigate('SignUp', { intent: 'signUp' }),
        }}
      />
      {route.name === 'MyPage' && <LanguageButton />}
    </Screen>
  );
}
