import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { isRepair } from '@/services/projects/projectFile';
import { Button } from '@/ui/Button';
import { useQuery } from '@/ui/useQuery';

export const continueRepair = { en: 'Continue the repair call', fr: 'Continuer le dépannage' };

/** Shows only on a document of a repair call. Put it first in a footer, where arriving moves no other button. */
export function BackToRepair({ projectId }: { projectId: string | null }): ReactElement | null {
  if (!useQuery(isRepair, projectId).data) return null;
  return (
    <Button
      label={continueRepair}
      icon={Wrench}
      onPress={() => router.dismissTo(`/repairs/${projectId}`)}
    />
  );
}
