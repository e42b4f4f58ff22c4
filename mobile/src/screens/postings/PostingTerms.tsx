import { type Posting, POSTING_TERMS } from '@engawa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function PostingTerms({ terms }: Pick<Posting, 'terms'>): ReactElement | null {
  const { t } = useTranslation();
  const statedTerms = POSTING_TERMS.filter((term) => terms[term] !== '');
  if (statedTerms.length === 0) return null;
  return (
    <Section title={t('postings.field.terms')}>
      <ListGroup>
        {statedTerms.map((term) => (
          <View key={term} style={styles.term}>
            <Text variant="caption" color="muted">
              {t(`postings.term.${term}`)}
            </Text>
            <Text selectable>{terms[term]}</Text>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ term: { paddingVertical: 10 } });
