import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns `{ preference, setPreference }`; `preference` is 'system', 'light' or 'dark'. */
export const useColorSchemePreference = create(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'stowhood.colorScheme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
