import { createContext } from 'react';
import type { Account } from '@/services/core';
import type { Device } from '@/services/device/device';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session';
import { useProvided } from './useProvided';

export const SessionContext = createContext<Session | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useDevice(): Device {
  return useSession().device;
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}

export function useAccount(): Account {
  return useProvided(AccountContext);
}
