import { type Session, sessionStore } from '@/stores/session';

export function useSession(): Session {
  return sessionStore();
}
