import type { ComponentProps, ReactElement } from 'react';
import { Linking, Text as NativeText, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { showFailure } from '../../stores/feedbackStore';
import { useColors } from '../../theme/useColors';
import { splitLinks } from './splitLinks';

type LinkedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

/** Text whose web and email addresses can be tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const colors = useColors();
  const linkColor = textProps.color === 'onAccent' ? colors.onAccent : colors.accent;

  function openLink(url: string): void {
    // Rejects when no app handles the URL, as on a phone without a mail app.
    Linking.openURL(url).catch((error: unknown) => showFailure(getErrorMessage(error)));
  }

  return (
    <Text {...textProps}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url === undefined ? (
          segmentText
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => openLink(url)}
            style={[styles.link, { color: linkColor }]}
          >
            {segmentText}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
