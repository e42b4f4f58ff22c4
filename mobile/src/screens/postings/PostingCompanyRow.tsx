import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCompany } from '../../data/companies/useCompany';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

export function PostingCompanyRow({ companyId }: { companyId: string }): ReactElement {
  const navigation = useNavigation();
  const company = useCompany(companyId).data;
  if (!company) return <View style={styles.row} />;
  return (
    <Touchable
      // `pop` returns to the company's page when the posting was opened from it.
      onPress={() => navigation.navigate('CompanyDetail', { companyId }, { pop: true, merge: true })}
      style={styles.row}
    >
      <StoredCompanyLogo companyId={companyId} name={company.name} logoKey={company.logoKey} size={32} />
      <Text weight="medium" style={styles.name}>
        {company.name}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
