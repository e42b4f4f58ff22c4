import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';

interface StepButtonsProps {
  nextLabel: string;
  isNextDisabled?: boolean;
  onBack: () => void;
  onNext: () => void;
}

export function StepButtons({ nextLabel, isNextDisabled, onBack, onNext }: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      <Button variant="secondary" label={t('common.back')} onPress={onBack} style={styles.back} />
      <Button label={nextLabel} isDisabled={isNextDisabled} onPress={onNext} style={styles.next} />
    </Row>
  );
}

const styles = StyleSheet.create({ back: { flexGrow: 1 }, next: { flexGrow: 2, flexShrink: 1 } });
