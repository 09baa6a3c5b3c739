import type { ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import { Profile } from '../components/profile';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>): ReactNode {
  return <Profile onBack={navigation.goBack} />;
}
