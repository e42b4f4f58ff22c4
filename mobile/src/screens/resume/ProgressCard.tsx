import { getResumeProgress, type Resume } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { PaperThumbnail } from './PaperThumbnail';

export function ProgressCard({ resume }: { resume: Resume }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completeCount, sectionCount, nextSection } = getResumeProgress(resume);
  const title = t('resume.progress', { completeCount, sectionCount });
  const nextStep = nextSection ? t(`resume.sections.${nextSection}.nextStep`) : t('resume.ready');

  function openNextStep(): void {
    if (nextSection) navigation.navigate('ResumeSection', { section: nextSection });
    else navigation.navigate('ResumePreview');
  }

  return (
    <Card variant="accent">
      <Touchable aria-label={`${title}. ${nextStep}`} onPress={openNextStep} style={styles.summary}>
        <PaperThumbnail />
        <Column isFlexible gap="sm">
          <Text variant="heading">{title}</Text>
          <ProgressBar progress={completeCount / sectionCount} label={title} />
          <Text variant="caption">{nextStep}</Text>
        </Column>
      </Touchable>
      <ButtonRow>
        <Button
          label={t('resumePdf.export')}
          icon="share-outline"
          size="medium"
          onPress={() => navigation.navigate('ResumePreview')}
        />
        <Button
          label={t('resume.showQr')}
          icon="qr-code-outline"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('ShowQr')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
