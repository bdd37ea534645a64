// Domain events that travel up to higher features, handled in the emitter's transaction.
import type { Effects } from './registry';

type Handler<Name extends keyof Effects> = (effect: Effects[Name]) => unknown;

export function createEffects() {
  const handlers: { [Name in keyof Effects]?: Handler<Name>[] } = {};
  return {
    on<Name extends keyof Effects>(name: Name, handler: Handler<Name>) {
      Object.assign(handlers, { [name]: [...(handlers[name] ?? []), handler] });
    },
    async emit<Name extends keyof Effects>(name: Name, effect: Effects[Name]) {
      for (const handler of handlers[name] ?? []) await handler(effect);
    },
  };
}
