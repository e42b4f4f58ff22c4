import type { Pair } from '@engawa/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme/tokens';
import { StoredAvatar } from '../media/StoredAvatar';
import { StoredCompanyLogo } from '../media/StoredCompanyLogo';

const PICTURE_SIZE = 56;

/** The two sides of a chat, above its first message. */
export function PairPictures({ pair }: { pair: Pair }): ReactElement {
  return (
    <Row gap="md" justify="center" style={styles.pictures}>
      <StoredAvatar name={pair.studentName} photoKey={pair.studentPhotoKey} size={PICTURE_SIZE} />
      <Icon name="chatbubbles" size={20} color="accent" />
      <StoredCompanyLogo
        companyId={pair.companyId}
        name={pair.companyName}
        logoKey={pair.companyLogoKey}
        size={PICTURE_SIZE}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ pictures: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs } });
