import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { LIGHT_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';

// Paper looks the same in both colour schemes.
const PAPER = {
  background: LIGHT_COLORS.card,
  ink: LIGHT_COLORS.text,
  rule: LIGHT_COLORS.border,
  photo: LIGHT_COLORS.tones.success.background,
};
const WIDTH = 68;
const HEIGHT = 96;

/** A drawing of a 履歴書. */
export function PaperThumbnail(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.paper}>
      <Svg width={WIDTH} height={HEIGHT}>
        <SvgText x={7} y={18} fontSize={10} fontWeight="700" fill={PAPER.ink}>
          履歴書
        </SvgText>
        <Rect x={47} y={7} width={14} height={18} fill={PAPER.photo} />
        <Path d="M7 31h54M7 38h54M7 45h54M7 52h54M7 59h54M7 66h54M7 73h30M7 80h30" stroke={PAPER.rule} />
      </Svg>
      <View style={styles.qrCode}>
        <Icon name="qr-code" size={18} color={PAPER.ink} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  paper: { borderRadius: 4, backgroundColor: PAPER.background, boxShadow: `0 1px 4px ${colors.shadow}` },
  qrCode: { position: 'absolute', right: 6, bottom: 6 },
}));
