// H.264 and H.265 bitstreams, as far as repackaging needs: nothing here decodes a picture.
export * from './access-units';
export * from './decoder-config';
export * from './display-order';
export * from './frame-rate';
export * from './key-frame-gate';
export * from './nal-units';
