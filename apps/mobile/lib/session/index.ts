// The session and the signed-in member.
export * from './heldLink';
export * from './member';
export * from './store';
