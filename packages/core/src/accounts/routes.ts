// Routes for signing in, the organization and its users.
import { z } from 'zod';
import { defineRoute, idParams, listOf, pageQuery } from '../common';
import {
  acceptInviteForm,
  auditEntrySchema,
  changePasswordForm,
  emailSchema,
  inviteForm,
  linkForm,
  loginForm,
  orgForm,
  orgSchema,
  profileForm,
  registerForm,
  resetPasswordForm,
  roleSchema,
  userSchema,
} from './schemas';

const signedIn = z.object({ token: z.string(), user: userSchema });
const invitedUser = userSchema.extend({ inviteToken: z.string(), inviteUrl: z.string() });

export const authRoutes = {
  options: defineRoute({
    method: 'GET',
    path: '/auth/options',
    summary: 'How this server lets people in',
    access: 'public',
    response: z.object({
      signup: z.enum(['invite', 'open']),
      needsSetup: z.boolean(),
      canSendMail: z.boolean(),
    }),
  }),
  register: defineRoute({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    access: 'public',
    body: registerForm,
    response: signedIn,
    status: 201,
  }),
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginForm,
    response: signedIn,
  }),
  logout: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign out',
    access: 'account',
  }),
  previewInvite: defineRoute({
    method: 'POST',
    path: '/auth/invite/preview',
    summary: 'See whom an invite is for',
    access: 'public',
    body: linkForm,
    response: z.object({ email: z.string(), orgName: z.string(), role: roleSchema }),
  }),
  acceptInvite: defineRoute({
    method: 'POST',
    path: '/auth/invite/accept',
    summary: 'Accept an invite',
    access: 'public',
    body: acceptInviteForm,
    response: signedIn,
  }),
  forgotPassword: defineRoute({
    method: 'POST',
    path: '/auth/password/forgot',
    summary: 'Mail a password reset link',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Set a new password with a reset link',
    access: 'public',
    body: resetPasswordForm,
    response: signedIn,
  }),
};

export const meRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organization',
    access: 'account',
    response: userSchema.extend({ org: orgSchema.nullable() }),
    reads: ['users', 'org'],
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change own settings',
    access: 'account',
    body: profileForm,
    response: userSchema,
    changes: ['users'],
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/me/password',
    summary: 'Change own password and sign out everywhere else',
    access: 'account',
    body: changePasswordForm,
  }),
};

export const orgRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/orgs',
    summary: 'Create an organization',
    access: 'account',
    body: orgForm,
    response: z.object({ org: orgSchema, token: z.string() }),
    status: 201,
    changes: ['org'],
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/org',
    summary: 'Change the organization',
    access: 'manageOrg',
    body: orgForm.partial(),
    response: orgSchema,
    changes: ['org'],
  }),
  auditLog: defineRoute({
    method: 'GET',
    path: '/audit-log',
    summary: 'List administrative changes, newest first',
    access: 'manageOrg',
    query: pageQuery,
    response: listOf(auditEntrySchema),
  }),
};

export const userRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/users',
    summary: 'List users',
    access: 'view',
    query: pageQuery,
    response: listOf(userSchema),
    reads: ['users'],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/users/:id',
    summary: 'Read a user',
    access: 'view',
    params: idParams,
    response: userSchema,
    reads: ['users'],
  }),
  invite: defineRoute({
    method: 'POST',
    path: '/users',
    summary: 'Invite a user',
    access: 'manageUsers',
    body: inviteForm,
    response: invitedUser,
    status: 201,
    changes: ['users'],
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a user's role",
    access: 'manageUsers',
    params: idParams,
    body: z.object({ role: roleSchema }),
    response: userSchema,
    changes: ['users'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Remove a user',
    access: 'manageUsers',
    params: idParams,
    changes: ['users'],
  }),
  newLink: defineRoute({
    method: 'POST',
    path: '/users/:id/link',
    summary: 'Make a new invite or password reset link',
    access: 'manageUsers',
    params: idParams,
    response: z.object({ url: z.string(), expiresAt: z.string() }),
  }),
};
