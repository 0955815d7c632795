import * as v from 'valibot';
import { accountSchema, emailSchema, signInCodeSchema, uuidSchema } from '../records';

/** The first call of `POST /auth/signin`. */
export const codeRequestSchema = v.object({ email: emailSchema });

export const challengeSchema = v.object({ challengeId: uuidSchema });
export type Challenge = v.InferOutput<typeof challengeSchema>;

/** The second call of `POST /auth/signin`. */
export const signInRequestSchema = v.object({
  challengeId: uuidSchema,
  code: signInCodeSchema,
  create: v.optional(v.boolean()),
});
export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

export const sessionSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  account: accountSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;
