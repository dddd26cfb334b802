import { useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { api, type Schemas } from '@/core/api';
import { endSession } from '@/stores/session';

const DEVICE_ID_STORAGE_KEY = 'deviceId';

/** Not trimmed: a password can begin or end with a space. */
export const passwordText = z.string().min(1, 'Enter your password.');

export const StaffContext = createContext<Schemas['User'] | null>(null);

/** The signed-in agent or admin. */
export function useStaff(): Schemas['User'] {
  const staff = useContext(StaffContext);
  if (!staff) throw new Error('useStaff must be called inside SessionGate');
  return staff;
}

export function useIsAdmin(): boolean {
  return useStaff().role === 'admin';
}

/** Forgets the tokens even when the server cannot be reached. */
export function useSignOut() {
  return useMutation({ mutationFn: () => api.post('/auth/logout'), onSettled: () => endSession() });
}

/** Lets the server tell a known browser from a new one, about which it sends an e-mail. */
export function getDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_STORAGE_KEY) ?? createUuid();
  localStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
  return deviceId;
}
