import { z } from 'zod';

export const roleSchema = z.enum(['worker', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const orgSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A `data:` address, so that the logo is there offline and in printed reports. */
  logoUrl: z.string().nullable(),
  brandColor: z.string(),
  timeZone: z.string(),
  historyDays: z.int(),
});
export type Org = z.infer<typeof orgSchema>;

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  disabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

const crewMemberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  lastContactAt: z.string().nullable(),
  appVersion: z.string().nullable(),
  unsentCount: z.int().nullable(),
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const crewSchema = z.object({ members: z.array(crewMemberSchema), updatedAt: z.string() });
export type Crew = z.infer<typeof crewSchema>;

export function manages(user: { role: Role }): boolean {
  return user.role !== 'worker';
}
