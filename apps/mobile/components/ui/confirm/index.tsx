// Asks before something that is hard to undo, with the system's own alert.
import { Alert } from 'react-native';
import type { Question } from './question';

export const confirm = ({ title, message, action, destructive }: Question) =>
  new Promise<boolean>((resolve) =>
    Alert.alert(title, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      {
        text: action,
        style: destructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]),
  );

export const ConfirmHost = () => null;
