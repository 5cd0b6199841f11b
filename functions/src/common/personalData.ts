/**
 * What a subject does with a person's data when they sign in, withdraw or leave. A run can crash
 * halfway and be repeated, so every step is safe to do twice.
 */
export interface PersonalDataKeeper {
  moveToAccount?: (guestUid: string, accountUid: string) => Promise<void>;
  withdrawConsent?: (uid: string) => Promise<void>;
  deleteAccount?: (uid: string) => Promise<void>;
  /** What is held under a phone and not under a uid. The phone's account is deleted apart from this. */
  eraseByPhone?: (phone: string) => Promise<void>;
}
