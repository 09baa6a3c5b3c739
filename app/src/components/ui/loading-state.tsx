import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './loading-state.styles';
import { Spinner } from './spinner';
import { Column, Row } from './stack';

const SKELETON_ROW_OPACITIES = [1, 0.85, 0.7, 0.5, 0.3, 0.15];

export function LoadingState({ variant = 'spinner' }: { variant?: 'spinner' | 'list' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (variant === 'spinner') {
    return (
      <View style={styles.centered}>
        <Spinner size="large" />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
      {SKELETON_ROW_OPACITIES.map((opacity) => (
        <Row key={opacity} gap="md" padding="lg" style={{ opacity }}>
          <View style={styles.avatar} />
          <Column flex gap="md">
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
    </View>
  );
}
