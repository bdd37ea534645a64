// What browser tests import.
export { expect } from '@playwright/test';
export * from './browser';
export * from './fixtures';
export * from './pages';
