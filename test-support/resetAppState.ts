import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/lib/queries/queryClient';
import { useSessionStore } from '@/lib/session/sessionStore';
import { setLocale } from '@/lib/stores/locale';
import { dismissToast } from '@/lib/stores/toast';

beforeEach(async () => {
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  setLocale('en');
  dismissToast();
  await AsyncStorage.clear();
});
