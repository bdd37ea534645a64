// Makes the browser ask before the page is reloaded or closed, until the returned function is called.
export function warnBeforeUnload() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
