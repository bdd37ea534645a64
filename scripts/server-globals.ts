// Stands in the bundled server for these globals, which Node serves through getters on every use.
export { Buffer } from 'node:buffer';
export { performance } from 'node:perf_hooks';
