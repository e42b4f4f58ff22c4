import { useServices } from '../../services/useServices';
import { type Action, useAction } from '../useAction';
import { logOut } from './authActions';

export function useLogOut(): Action<void> {
  const services = useServices();
  return useAction(() => logOut(services));
}
