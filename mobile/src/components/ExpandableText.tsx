import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface ExpandableTextProps {
  text: string;
  collapsedLineCount?: number;
}

export function ExpandableText({ text, collapsedLineCount = 4 }: ExpandableTextProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [fullHeight, setFullHeight] = useState(0);
  // The tolerance of 1 absorbs rounding to physical pixels.
  const isTruncated = visibleHeight > 0 && fullHeight > visibleHeight + 1;
  return (
    <View>
      <View style={styles.clip}>
        <Text
          numberOfLines={isExpanded ? undefined : collapsedLineCount}
          onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
        >
          {text}
        </Text>
        <View
          aria-hidden
          style={styles.measurement}
          onLayout={(event) => setFullHeight(event.nativeEvent.layout.height)}
        >
          <Text>{text}</Text>
        </View>
      </View>
      {(isTruncated || isExpanded) && (
        <Button
          variant="text"
          label={t(isExpanded ? 'common.less' : 'common.more')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // An invisible copy without numberOfLines gives the untruncated height.
  measurement: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  toggle: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -SPACING.sm },
});
