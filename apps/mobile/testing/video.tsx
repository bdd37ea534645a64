// expo-video without a decoder: the view, found by the test id `video`, exposes its player.
import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
  const events = new EventEmitter();
  const player = {
    source,
    status: 'loading',
    currentTime: 0,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    emit: (name, event) => events.emit(name, event),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return player;
}

/** The players that hold a decoder without being on screen. */
export const hiddenPlayers = new Set();

export function createVideoPlayer(source) {
  const player = {
    ...createPlayer(source),
    generateThumbnailsAsync: async () => [{ uri: source }],
    release: () => hiddenPlayers.delete(player),
  };
  hiddenPlayers.add(player);
  return player;
}

export function useVideoPlayer(source, setUp) {
  return useState(() => {
    const player = createPlayer(source);
    setUp?.(player);
    return player;
  })[0];
}

export const VideoView = (props) => <View testID="video" {...props} />;
