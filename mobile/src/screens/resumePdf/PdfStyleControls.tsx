import { PDF_TEMPLATES, YEAR_STYLES } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePdfStyleStore } from '../../stores/pdfStyleStore';

export function PdfStyleControls(): ReactElement {
  const { t } = useTranslation();
  const { template, yearStyle } = usePdfStyleStore();
  return (
    <Row gap="sm" isWrapping>
      <View style={styles.control}>
        <SegmentedControl
          options={PDF_TEMPLATES.map((value) => ({ value, label: t(`resumePdf.template.${value}`) }))}
          value={template}
          onChange={(value) => usePdfStyleStore.setState({ template: value })}
        />
      </View>
      {template === 'rirekisho' && (
        <View style={styles.control}>
          <SegmentedControl
            options={YEAR_STYLES.map((value) => ({ value, label: t(`resumePdf.yearStyle.${value}`) }))}
            value={yearStyle}
            onChange={(value) => usePdfStyleStore.setState({ yearStyle: value })}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, maxWidth: '100%' } });
