import { FULFILLMENTS, type Fulfillment, type MessageLocation } from '@tafaddal/domain';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/form/form-text-field';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { FULFILLMENT_ICONS } from '../services/order-status';
import { getSharedLocationQuery } from '../services/orders.service';

/** A link that any device opens, because an address is read by other members and by a driver. */
function createMapLink({ latitude, longitude }: MessageLocation): string {
  return `https://maps.google.com/?q=${latitude},${longitude}`;
}

/** Offers the last location that the customer shared in `conversationId` as the address. */
export function OrderFulfillmentField({ conversationId }: { conversationId: string | undefined }): ReactNode {
  const { t } = useTranslation('orders');
  const scope = useProjectScope();
  const { values, setValues } = useFormikContext<{ fulfillment: Fulfillment | null; address: string }>();
  const location = useLiveQuery(conversationId ? getSharedLocationQuery(scope, conversationId) : null).data?.[0]
    ?.location;

  function appendLocation(sharedLocation: MessageLocation): void {
    const lines = [values.address.trim(), sharedLocation.label, createMapLink(sharedLocation)];
    void setValues({ ...values, fulfillment: 'delivery', address: lines.filter(Boolean).join('\n') });
  }

  return (
    <>
      <Field label={t('fulfillment')} isOptional>
        <ChipRow wrap label={t('fulfillment')}>
          {FULFILLMENTS.map((fulfillment) => (
            <Chip
              key={fulfillment}
              label={t(`fulfillments.${fulfillment}`)}
              icon={FULFILLMENT_ICONS[fulfillment]}
              isSelected={fulfillment === values.fulfillment}
              onPress={() =>
                setValues({ ...values, fulfillment: fulfillment === values.fulfillment ? null : fulfillment })
              }
            />
          ))}
          {location && !values.address.includes(createMapLink(location)) && (
            <Chip icon="location-outline" label={t('form.useLocation')} onPress={() => appendLocation(location)} />
          )}
        </ChipRow>
      </Field>
      {(values.fulfillment === 'delivery' || values.address !== '') && (
        <FormTextField name="address" label={t('address')} isOptional multiline lineCount={2} />
      )}
    </>
  );
}
