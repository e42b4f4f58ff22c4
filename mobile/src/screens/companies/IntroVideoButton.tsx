import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';
import { MediaViewer } from '../media/MediaViewer';

/** Downloads nothing until it is pressed. */
export function IntroVideoButton({ storageKey }: { storageKey: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPlaying, setIsPlaying] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('companies.detail.playVideo')}
        onPress={() => setIsPlaying(true)}
        style={styles.button}
      >
        <Icon name="play" size={26} color="accent" />
      </Touchable>
      {isPlaying && <MediaViewer storageKeys={[storageKey]} onClose={() => setIsPlaying(false)} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    // The triangle's visual centre is left of its box's.
    paddingLeft: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
