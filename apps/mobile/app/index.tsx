// The app opens on the map.
import { Redirect } from 'expo-router';

export default function Index() {
  return <Redirect href="/map" />;
}
