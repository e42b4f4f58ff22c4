import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { showFailure } from '../../stores/feedbackStore';

export function WebsiteLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const address = url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  return (
    <Touchable
      role="link"
      onPress={() => void openURL(url).catch(() => showFailure(t('companies.detail.websiteFailed')))}
      style={styles.link}
    >
      <Text variant="caption" color="accent" numberOfLines={1}>
        {address}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A touch target of 44 around a line of 18.
  link: { flexShrink: 1, paddingVertical: 13, marginVertical: -13 },
});
