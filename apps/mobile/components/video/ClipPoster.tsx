// A clip's picture, covering its parent. The server decodes nothing, so it is an MP4 of one frame.
import { useState } from 'react';
import { StillFrame } from './still-frame';

const withoutSignature = (url: string) => url.split('?')[0];

export function ClipPoster({ url }: { url: string }) {
  // A renewed signature is the same picture, and loading it again would flicker.
  const [shown, setShown] = useState(url);
  if (withoutSignature(shown) !== withoutSignature(url)) setShown(url);
  return <StillFrame url={shown} />;
}
