// A dashcam's recorded half: it hands over what it saved when the server asks.
export * from './alarm-files';
export * from './http-upload';
export * from './playback';
export * from './recorder';
