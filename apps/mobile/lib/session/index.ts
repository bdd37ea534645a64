// The session and the signed-in member.
export * from './member';
export * from './store';
