import { crewSchema, type Crew, type User } from '@waypost/domain/people';
import type { Core } from '../core';

export function createCrew({ db, api }: Core) {
  return {
    /**
     * Everyone in the org, by name. Disabled people are included, since records still name them.
     */
    async people(): Promise<User[]> {
      const people = await db.read(({ users }) => users.all());
      return people.sort((a, b) => a.displayName.localeCompare(b.displayName));
    },

    /** As last fetched. */
    contacts: async (): Promise<Crew | null> =>
      (await db.read(({ settings }) => settings.get('crew'))) ?? null,

    async refreshContacts(): Promise<void> {
      const crew = await api.call({ method: 'GET', path: '/crew' }, crewSchema);
      await db.write(({ settings }) => settings.set('crew', crew));
    },
  };
}
