import type { NewUser } from '@/server/people/people';

export const DEMO_ORG = 'demo';

export const DEMO_LOGINS: NewUser[] = [
  { email: 'worker@example.com', name: 'Ana Silva', role: 'worker' },
  { email: 'manager@example.com', name: 'Marta Okafor', role: 'manager' },
  { email: 'admin@example.com', name: 'Ivan Petrov', role: 'admin' },
];

/** Colleagues who fill the demo with records. They can sign in too. */
export const DEMO_CREW: NewUser[] = [
  { email: 'joe@example.com', name: 'Joe Tanaka', role: 'worker' },
  { email: 'lena@example.com', name: 'Léna Dubois', role: 'worker' },
  { email: 'sam@example.com', name: 'Sam Whitaker', role: 'worker' },
];
