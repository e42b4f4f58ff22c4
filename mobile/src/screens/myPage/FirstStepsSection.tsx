import { isSectionComplete, type StudentProfile } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useThreadList } from '../../data/chat/useThreadList';
import { useInterestList } from '../../data/interests/useInterestList';

/** Takes the place of Up next while that has no items. */
export function FirstStepsSection({ profile }: { profile: StudentProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentInterests = useInterestList('want_to_talk').items ?? [];
  const threads = useThreadList().items ?? [];

  function openSearch(): void {
    navigation.navigate('StudentTabs', { screen: 'Search' });
  }

  const steps = [
    {
      name: 'basicInfo',
      icon: 'person-outline',
      isDone: isSectionComplete(profile, 'basicInfo'),
      onPress: () => navigation.navigate('ResumeSection', { section: 'basicInfo' }),
    },
    {
      name: 'selfPr',
      icon: 'sparkles-outline',
      isDone: isSectionComplete(profile, 'selfPr'),
      onPress: () => navigation.navigate('GuidedSelfPr'),
    },
    {
      name: 'findCompany',
      icon: 'chatbubble-ellipses-outline',
      isDone: sentInterests.length + threads.length > 0,
      onPress: openSearch,
    },
  ] as const;

  if (steps.every(({ isDone }) => isDone)) {
    return (
      <Section title={t('myPage.upNext.title')}>
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={t('myPage.upNext.empty')}
            subtitle={t('myPage.upNext.emptyDetail')}
            onPress={openSearch}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section title={t('myPage.firstSteps.title')}>
      <ListGroup>
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`myPage.firstSteps.${name}`)}
            subtitle={isDone ? undefined : t(`myPage.firstSteps.${name}Detail`)}
            trailing={
              isDone ? <Tag tone="success" icon="checkmark" label={t('myPage.firstSteps.done')} /> : undefined
            }
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
