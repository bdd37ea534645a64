// Device keys just issued. The server shows each once, so they live here in memory until sign-out.
import { create } from 'zustand';
import { onUserLeft } from '../session';

export const useFreshKeys = create<Record<string, string>>(() => ({}));

export const keepFreshKey = ({ id, key }: { id: string; key: string }) =>
  useFreshKeys.setState({ [id]: key });

onUserLeft(() => useFreshKeys.setState({}, true));
