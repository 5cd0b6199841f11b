import type { RequestRefusal } from '@/domain/requests/contracts';

export const requests = {
  registration: 'Registration',
  intro: { title: 'Become a partner', text: 'Choose how you want to join. The form takes about a minute.' },
  choice: {
    register: {
      title: 'Request registration',
      text: 'Support registers you with the company and contacts you.',
    },
    selfLink: {
      title: 'Request self-registration link',
      text: 'Get a personal link and register on the company’s site yourself.',
    },
  },
  invited: { title: 'I have an invitation code', text: 'The partner who sent it becomes your sponsor.' },
  status: {
    pending: 'Pending',
    processed: 'Processed',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  form: {
    applicantName: 'Full name',
    phone: 'Phone',
    email: 'Email (optional)',
    emailHint: {
      register: 'We will also email you the answer',
      selfLink: 'The link comes by email, or by SMS if this is empty',
      firstLine: 'We will email the answer to the candidate',
    },
    country: 'Country',
    searchCountry: 'Search countries',
    noCountry: 'Check the spelling, or type the name in Russian or English.',
    city: 'City',
    towns: 'Suggested towns',
    anyTown: 'Not in our list, and that is fine: any town will do.',
    sponsorPartnerId: 'Sponsor ID (optional)',
    sponsorHint: 'The ID of the partner who invited you',
    draftRestored: 'We kept what you typed earlier.',
    startOver: 'Discard the draft',
    clearQuestion: { title: 'Discard the draft?', text: 'What you typed and did not send will be removed.' },
    offline: 'You are offline. The form is kept as a draft.',
  },
  sent: {
    title: 'Request sent',
    text: 'There is nothing more to do for now.',
    next: 'What happens next',
    check: 'Support checks the details and may call to confirm them.',
    act: {
      register: 'Support registers you with the company.',
      selfLink: 'You get your personal link by email, or by SMS if you gave no email.',
      firstLine: 'Support registers the candidate in your first line.',
    },
    follow: 'The answer appears in My Requests.',
  },
  mine: {
    title: 'My Requests',
    empty: {
      title: 'No requests yet',
      text: 'Registration requests and offices that you send appear here, with support’s answer.',
    },
    start: 'Send a request',
    note: 'Note from support',
    openLink: 'Open my link',
    sponsor: 'Sponsor {{id}}',
    erased: 'Personal data erased',
    withdraw: 'Withdraw',
    withdrawQuestion: {
      title: 'Withdraw this request?',
      text: 'Support will stop working on it. You can send a new one later.',
    },
    withdrawn: 'Request withdrawn',
  },
};

export const requestRefusals: Record<RequestRefusal, string> = {
  dailyLimit: 'Limit reached, try tomorrow',
  duplicateRequest: 'A request with this phone is already pending',
  noLongerPending: 'Support has already answered, so this cannot be withdrawn.',
};
