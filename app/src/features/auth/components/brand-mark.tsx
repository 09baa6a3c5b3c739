import type { ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Row } from '@/components/ui/stack';
import { Wordmark } from '@/components/ui/wordmark';
import { useStyles } from './brand-panel.styles';

const MARK_IMAGE = require('../../../../assets/splash-icon.png');

export function BrandMark({ color }: { color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm">
      <View aria-hidden style={styles.markTile}>
        <Image source={MARK_IMAGE} style={styles.markImage} />
      </View>
      <Wordmark size={24} color={color} />
    </Row>
  );
}
