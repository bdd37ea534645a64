// Users, organizations and signing in.
export * from './routes';
export * from './schemas';
