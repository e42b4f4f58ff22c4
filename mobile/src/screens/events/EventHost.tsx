import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCompany } from '../../data/companies/useCompany';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

/** Keeps its height while the company loads. */
export function EventHost({ companyId, logoSize }: { companyId: string; logoSize: number }): ReactElement {
  const company = useCompany(companyId).data;
  const name = company?.name ?? '';
  return (
    <Row gap="sm" style={styles.host}>
      <StoredCompanyLogo
        companyId={companyId}
        name={name}
        logoKey={company?.logoKey ?? null}
        size={logoSize}
      />
      <Text variant="label">{name}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ host: { flexShrink: 1 } });
