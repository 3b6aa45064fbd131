import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

export const useToday = () => useStoreValue(useServices().today);
