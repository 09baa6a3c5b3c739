import escapeHtml from 'escape-html';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { printHtml } from '@/infrastructure/files/print-html';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

const PREVIEW_SIZE = 132;

function createPosterHtml(businessName: string, caption: string, svg: string): string {
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(businessName)}</title>
<style>@page{margin:0}body{margin:15% 10% 0;font:24px sans-serif;text-align:center}svg{width:80%}</style>
<h1 dir="auto">${escapeHtml(businessName)}</h1>${svg}<p dir="auto">${escapeHtml(caption)}</p>`;
}

export function ChatQrCode({ chatUrl }: { chatUrl: string }): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'setup.qrCode' });
  const { name } = useProject();
  // The standard requires a quiet zone of 4 modules.
  const svg = useMemo(() => renderSVG(chatUrl, { ecc: 'M', border: 4 }), [chatUrl]);
  const printPoster = (): Promise<void> => printHtml(createPosterHtml(name, t('caption'), svg)).catch(showErrorToast);
  return (
    <Row gap="md">
      <View role="img" aria-label={t('label')}>
        <SvgXml xml={svg} width={PREVIEW_SIZE} height={PREVIEW_SIZE} />
      </View>
      <Column flex gap="sm" align="flex-start">
        <Text variant="secondary" color="textMuted">
          {t('description')}
        </Text>
        <Button label={t('print')} icon="print-outline" variant="secondary" size="compact" onPress={printPoster} />
      </Column>
    </Row>
  );
}
