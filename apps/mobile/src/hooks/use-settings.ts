import { useStore } from 'zustand';

import type { Settings } from '../stores/settings-store';
import { useAppServices } from './use-app-services';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useAppServices().settingsStore, selectValue);
}
