// The root that swipes and draggable sheets need on a phone.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
