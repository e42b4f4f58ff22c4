import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type GlyphName, Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { type SaveState, useSaveState } from '../../data/drafts/useSaveState';
import type { TextColorName } from '../../theme/colors';

const MAX_FONT_SCALE = 1.3;

interface Appearance {
  label: 'saved' | 'saving' | 'notSaved';
  icon: GlyphName;
  color: TextColorName;
}

const APPEARANCES: Record<SaveState, Appearance> = {
  saved: { label: 'saved', icon: 'cloud-done-outline', color: 'muted' },
  saving: { label: 'saving', icon: 'cloud-upload-outline', color: 'muted' },
  deviceOnly: { label: 'notSaved', icon: 'create-outline', color: 'muted' },
  offline: { label: 'notSaved', icon: 'cloud-offline-outline', color: 'warning' },
  invalid: { label: 'notSaved', icon: 'alert-circle-outline', color: 'warning' },
  conflict: { label: 'notSaved', icon: 'alert-circle-outline', color: 'warning' },
  failed: { label: 'notSaved', icon: 'alert-circle-outline', color: 'danger' },
};

export function DraftStatus({ draftKey }: { draftKey: string }): ReactElement {
  const { t } = useTranslation();
  const { label, icon, color } = APPEARANCES[useSaveState(draftKey)];
  return (
    <Row gap="xs" style={styles.status}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`resume.drafts.${label}`)}
      </Text>
    </Row>
  );
}

// Ends on the screen margin, as the header's icons do.
const styles = StyleSheet.create({ status: { paddingRight: 10 } });
