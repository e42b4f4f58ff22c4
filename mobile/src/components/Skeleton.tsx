import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

export type SkeletonShape = 'card' | 'row' | 'detail' | 'cover' | 'bubbles';

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

function Block({ width = '100%', height = 12, radius = RADIUS.field }: BlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

const IDENTITY = (
  <Row gap="md">
    <Block width={44} height={44} />
    <Column isFlexible gap="sm">
      <Block width="55%" />
      <Block width="35%" />
    </Column>
  </Row>
);

const PARAGRAPH = (
  <Column gap="sm">
    <Block />
    <Block width="80%" />
  </Column>
);

const SHAPES: Record<SkeletonShape, { defaultCount: number; content: ReactElement }> = {
  card: {
    defaultCount: 3,
    content: (
      <Card>
        {IDENTITY}
        {PARAGRAPH}
      </Card>
    ),
  },
  row: { defaultCount: 6, content: <View style={{ paddingVertical: SPACING.xs }}>{IDENTITY}</View> },
  bubbles: {
    defaultCount: 3,
    content: (
      <Column gap="md">
        <Block width="65%" height={64} radius={RADIUS.card} />
        <Row justify="flex-end">
          <Block width="50%" height={42} radius={RADIUS.card} />
        </Row>
      </Column>
    ),
  },
  detail: {
    defaultCount: 1,
    content: (
      <Column gap="lg">
        <Block width="70%" height={24} />
        {IDENTITY}
        <Block height={140} radius={RADIUS.card} />
        {PARAGRAPH}
        {PARAGRAPH}
      </Column>
    ),
  },
  cover: {
    defaultCount: 2,
    content: (
      <Card isPadded={false}>
        <Block height={76} radius={0} />
        <Column gap="md" style={{ padding: SPACING.lg }}>
          {IDENTITY}
          {PARAGRAPH}
          <Block height={40} />
        </Column>
      </Card>
    ),
  },
};

interface SkeletonProps {
  shape: SkeletonShape;
  count?: number;
}

export function Skeleton({ shape, count = SHAPES[shape].defaultCount }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips this animation when the system's Reduce Motion setting is on.
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACING.md }, pulseStyle]}
    >
      {range(count).map((index) => (
        <View key={index}>{SHAPES[shape].content}</View>
      ))}
    </Animated.View>
  );
}
