import type { CompanyEvent } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

export function EventHost({ event, logoSize }: { event: CompanyEvent; logoSize: number }): ReactElement {
  const { companyId, companyName, companyLogoKey } = event;
  return (
    <Row gap="sm" style={styles.shrinkable}>
      <StoredCompanyLogo companyId={companyId} name={companyName} logoKey={companyLogoKey} size={logoSize} />
      <Text variant="label" style={styles.shrinkable}>
        {companyName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
