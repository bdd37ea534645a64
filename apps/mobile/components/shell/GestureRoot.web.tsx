// The web console does without the gesture library, which would add a quarter to its download.
export { View as GestureRoot } from 'react-native';
