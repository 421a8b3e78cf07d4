import { PushRegistration } from '../services/notification/PushRegistration';
import type { Services } from '../services/startServices';
import { useServices } from '../store/ServicesContext';

const registrations = new WeakMap<Services, PushRegistration>();

/** Returns the app's one `PushRegistration`, which starts at the first call. */
export function usePushRegistration(): PushRegistration {
  const services = useServices();
  let registration = registrations.get(services);
  if (!registration) {
    registration = new PushRegistration(services.platform, services.auth);
    registrations.set(services, registration);
    registration.start();
  }
  return registration;
}
