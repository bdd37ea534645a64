// Takes the keyboard to a panel for each new subject. Escape closes it, and the focus goes back.
import { useEffect, useEffectEvent, useRef } from 'react';

export function usePanelFocus(subject: string, onClose: () => void) {
  const ref = useRef<HTMLElement>(null);
  const onKey = useEffectEvent(({ key }: KeyboardEvent) => key === 'Escape' && onClose());
  useEffect(() => {
    const panel = ref.current!;
    const opener = document.activeElement as HTMLElement;
    panel.tabIndex = -1;
    panel.style.outline = 'none';
    panel.focus({ preventScroll: true });
    const listener = (event: KeyboardEvent) => onKey(event);
    panel.addEventListener('keydown', listener);
    return () => {
      panel.removeEventListener('keydown', listener);
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, [subject]);
  return ref;
}
