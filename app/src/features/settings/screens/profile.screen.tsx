import type { ReactNode } from 'react';
import { useBackAction } from '@/navigation/hooks/back-action.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { Profile } from '../components/profile';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactNode {
  // A link opens it as the only screen if the user has no project.
  const goBack = useBackAction() ?? (() => navigation.replace('CreateProject'));
  return <Profile onBack={goBack} />;
}
