import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** The library outside locked drawers. It follows every change, from any tab or device. */
export const useLibrary = () => useStoreValue(useServices().library);
