// A browser rejects play() when a pause overtakes it, autoplay is off or it lacks the codec, and
// expo-video leaves that promise unhandled. The replay asks again, or shows the player's own error.
window.addEventListener('unhandledrejection', (event) => {
  const { reason } = event as { reason: unknown };
  if (!(reason instanceof DOMException)) return;
  if (reason.message.includes('play()') || reason.name === 'NotSupportedError')
    event.preventDefault();
});
