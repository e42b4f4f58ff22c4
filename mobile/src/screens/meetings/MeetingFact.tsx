import type { ReactElement } from 'react';
import { Column } from '../../components/Column';
import type { GlyphName } from '../../components/Icon';
import { InlineIcon } from '../../components/InlineIcon';
import { Row } from '../../components/Row';
import { TYPOGRAPHY } from '../../theme/tokens';
import { LinkedText } from '../chat/LinkedText';

export function MeetingFact({ icon, text }: { icon: GlyphName; text: string }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <InlineIcon name={icon} size={15} lineHeight={TYPOGRAPHY.caption.lineHeight} color="muted" />
      <Column isFlexible>
        <LinkedText variant="caption" color="muted" text={text} />
      </Column>
    </Row>
  );
}
