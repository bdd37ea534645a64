// Which layout the window has room for.
import { useWindowDimensions } from 'react-native';
import { size } from '@/constants';

export const useIsDesk = () => useWindowDimensions().width >= size.desk;
