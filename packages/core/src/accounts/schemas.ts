// Shapes of users and organizations, and the forms that make them.
import { z } from 'zod';
import { distanceUnits, orgIdSchema, requiredText, roles, severitySchema } from '../common';

export const emailSchema = z
  .string('Required')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as name@example.com'));

const passwordSchema = z
  .string('Required')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');

export const roleSchema = z.enum(roles);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const userSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema.nullable(),
  email: z.string(),
  name: z.string(),
  /** `admin` until the user has an organization, since creating one is all they can do. */
  role: roleSchema,
  notifyMin: severitySchema,
  pushToken: z.string().nullable(),
  /** True until the invite is accepted. */
  invited: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const orgSchema = z.object({
  id: orgIdSchema,
  name: z.string(),
  timeZone: z.string(),
  unit: z.enum(distanceUnits),
  createdAt: z.string(),
});
export type Org = z.infer<typeof orgSchema>;

export const orgForm = z.object({
  name: requiredText(100),
  timeZone: requiredText(64).refine(isTimeZone, 'Choose a time zone such as Europe/Berlin'),
  unit: z.enum(distanceUnits),
});

export const registerForm = z.object({
  email: emailSchema,
  password: passwordSchema,
  name: requiredText(100),
  setupCode: z.string().max(200).optional(),
});

export const loginForm = z.object({
  email: emailSchema,
  password: z.string('Required').min(1, 'Required').max(200),
});

export const inviteForm = z.object({ email: emailSchema, role: roleSchema });

const linkToken = z.string().min(1).max(200);
export const linkForm = z.object({ token: linkToken });
export const acceptInviteForm = linkForm.extend({
  password: passwordSchema,
  name: requiredText(100),
});
export const resetPasswordForm = linkForm.extend({ password: passwordSchema });

export const changePasswordForm = z.object({
  currentPassword: loginForm.shape.password,
  password: passwordSchema,
});

export const profileForm = z
  .object({
    name: requiredText(100),
    notifyMin: severitySchema,
    pushToken: z.string().max(500).nullable(),
  })
  .partial();

export const auditEntrySchema = z.object({
  id: z.string(),
  at: z.string(),
  userName: z.string(),
  action: z.string(),
  /** The first part of the route's path, such as `vehicles`: where `targetId` is found. */
  collection: z.string(),
  targetId: z.string().nullable(),
  /** What that record is called now, if it has a name and still exists. */
  targetName: z.string().nullable(),
  /** Names of the fields sent; their values may be personal, so they are not kept. */
  fields: z.array(z.string()),
  /** The role that an invite or a role change gave. */
  role: roleSchema.nullable(),
});
