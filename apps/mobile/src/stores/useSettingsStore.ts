import { create } from 'zustand';

import type { User } from '../api/types';

type SettingsState = Pick<User, 'unitSystem'>;

/** A synchronous copy of the display settings in the signed-in user's record. */
export const useSettingsStore = create<SettingsState>(() => ({ unitSystem: 'metric' }));
