export { routeIncomingLink as redirectSystemPath } from '@/notifications/incoming-link';
