import type { Backend } from '../data/backend';
import type { PhoneServices } from './Services';

export function createPhoneServices(backend: Backend): PhoneServices {
  return {
    backend,
  };
}
