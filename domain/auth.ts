import { z } from 'zod';
import { orgSchema, userSchema } from './people';

export const APP_REDIRECT_URI = 'waypost://signed-in';

export const signInStartSchema = z.object({ org: z.string(), signInPath: z.string() });

export const accessSchema = z.object({ accessToken: z.string(), expiresIn: z.int() });

export const signedInSchema = accessSchema.extend({
  refreshToken: z.string(),
  user: userSchema,
  org: orgSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;
