// A browser rejects play() when a pause overtakes it or autoplay is off, and expo-video leaves that
// promise unhandled. Neither is a fault: the replay asks again at its next tick.
window.addEventListener('unhandledrejection', (event) => {
  const { reason } = event as { reason: unknown };
  if (reason instanceof DOMException && reason.message.includes('play()')) event.preventDefault();
});
