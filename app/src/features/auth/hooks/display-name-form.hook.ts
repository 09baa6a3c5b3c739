import { displayNameSchema } from '@tafaddal/domain/schemas';
import * as z from 'zod';
import { useForm, type FormController } from '@/components/form/form.hook';
import { useUpdateProfile } from '@/infrastructure/session/account.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';

const schema = z.object({ displayName: displayNameSchema });

export function useDisplayNameForm(): FormController<{ displayName: string }> {
  const { displayName } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return useForm({ schema, initialValues: { displayName }, onSubmit: (changes) => updateProfile.mutateAsync(changes) });
}
