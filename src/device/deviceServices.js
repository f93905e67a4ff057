import { tokenStorage } from './tokenStorage';

/** The phone's implementations of the services that App takes. */
export const deviceServices = { tokenStorage };
