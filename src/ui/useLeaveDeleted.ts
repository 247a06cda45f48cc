import { router } from 'expo-router';
import { useContext } from 'react';
import { goBack } from './navigation';
import { InDetailPaneContext } from './SplitView';

/** Leaves a detail screen whose item was just deleted, whether it stands alone or beside its list. */
export function useLeaveDeleted(): () => void {
  const inPane = useContext(InDetailPaneContext);
  return () => (inPane ? router.setParams({ selected: '' }) : goBack());
}
