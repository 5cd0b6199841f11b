import type { TeamRefusal } from '@/domain/team/contracts';

export const team = {
  title: 'My Team',
  tabs: { invite: 'Invite', firstLine: 'First line', chats: 'Chats' },
  unnamed: 'Partner',
  partnerId: 'ID {{id}}',
  guest: {
    title: 'Sign in to use team tools',
    text: 'All it takes is your phone number.',
    invite: 'Links that work even without the app',
    firstLine: 'Register people and follow their progress',
    chats: 'Talk with your whole team in one place',
  },
  noId: {
    text: 'Support needs it to register people with you as their sponsor.',
    links: 'Your invitation links need it to work.',
    action: 'Open Profile',
  },
  invite: {
    title: 'Invite a candidate',
    text: 'The link names you as sponsor and works even without the app.',
    generate: 'Generate link',
    list: 'Your invitations',
    empty: {
      title: 'No invitations yet',
      text: 'Generate a link and send it in any messenger. Its uses show here.',
    },
    message: 'Join my team! Registration takes a minute:\n{{url}}\n\nCode for the Zveno app: {{code}}',
    state: { active: 'Active', revoked: 'Revoked', usedUp: 'Used up', expired: 'Expired' },
    uses: '{{uses}}/{{maxUses}} uses',
    expires: 'Expires {{date}}',
    ended: 'Ended {{date}}',
    qr: 'QR code',
    qrHint: 'Let the candidate point their phone’s camera at it.',
    revoke: 'Revoke',
    revokeQuestion: {
      title: 'Revoke this invitation?',
      text: 'The link stops working for good. Requests already sent through it stay.',
    },
    revoked: 'Invitation revoked',
  },
  options: {
    title: 'Link options',
    label: 'Label (optional)',
    labelHint: 'Only you see it. For example, “Kazan seminar”',
    editLabel: 'Edit label',
    maxUses: 'How many people can use it',
    days: 'How long it works',
    create: 'Create and share',
  },
  code: {
    title: 'Invitation code',
    heading: 'Enter your code',
    text: 'It is in the message from the partner who invited you. You can paste the whole link too.',
    label: 'Code or link',
    hint: '10 letters and digits, in any case',
    length: 'A code has exactly 10 letters and digits',
    alphabet: 'A code has Latin letters and digits, and never 0, O, 1, I or L',
    open: 'Continue',
  },
  invitation: {
    title: 'Invitation',
    from: 'You are invited by',
    haveAccount: 'Already a partner? Sign in',
    expiredText:
      'The link was revoked, used up or is out of date, or the code has a typo. Ask for a new one, or register without it.',
    registerAnyway: 'Register anyway',
    join: 'Join the first line',
    notRegistered: 'I am not registered yet',
    openTeam: 'Open My Team',
    standing: {
      free: {
        title: 'Join this first line?',
        text: 'Your sponsor sees your name and can add you to business chats. Your phone and email stay hidden.',
      },
      owner: {
        title: 'This is your invitation',
        text: 'It works. Candidates who open it see your name and the registration form.',
      },
      member: {
        title: 'You are in this first line',
        text: 'Your sponsor can now add you to business chats.',
      },
      sponsored: {
        title: 'You already have a sponsor',
        text: 'A person has one sponsor. To change yours, first remove them in My Team, under First line.',
      },
    },
  },
  firstLine: {
    register: 'Register to first line',
    formSponsor: 'Sponsor: you, ID {{id}}',
    formText: 'Enter the candidate’s details. Support registers them with the company under your ID.',
    search: 'Search by name',
    count: { pending: 'Pending', registered: 'Registered', joined: 'In the app' },
    status: { pending: 'Pending', registered: 'Registered', joined: 'In the app', rejected: 'Rejected' },
    meaning: {
      pending: 'Support is working on the request. The status changes here as soon as it is decided.',
      registered:
        'To add this person to your chats, ask them to sign in to Zveno with the phone from their request and confirm you as their sponsor.',
      joined: 'This person has confirmed you as their sponsor. You can add them to business chats.',
      rejected: 'Support could not register this person. A new request can be sent at any time.',
    },
    remove: 'Remove from first line',
    removeQuestion: {
      title: 'Remove from your first line?',
      text: '{{name}} will no longer be in this list. Their registration with the company and your chats stay as they are.',
      action: 'Remove',
    },
    removed: 'Removed from your first line',
    via: {
      sponsorForm: 'Added by you',
      invitedRequest: 'By invitation “{{name}}”',
      invitedPartner: 'A partner, by invitation “{{name}}”',
    },
    empty: {
      title: 'No one here yet',
      text: 'People you register, and those who come by your invitations, appear here.',
    },
    noMatch: 'No one in your first line matches this search or status.',
    showAll: 'Show everyone',
  },
  sponsor: {
    yours: 'Your sponsor',
    question: 'Is this your sponsor?',
    confirm: 'Confirm',
    confirmed: 'Sponsor confirmed',
    decline: 'Not my sponsor',
    remove: 'Remove sponsor',
    leave: 'Leave',
    leaveQuestion: {
      title: 'Leave this first line?',
      text: '{{name}} will no longer see you in their first line. Your registration with the company and your chats stay as they are.',
    },
    left: 'You have left the first line',
    reminder: 'Confirm your sponsor in My Team',
  },
  page: {
    languageName: 'English',
    invites: '{{name}} invites you to the team',
    pitch: 'Become a partner with the {{team}} team. The form takes about a minute, and needs no app.',
    sponsor: 'Sponsor’s ID',
    haveApp: 'Have the Zveno app?',
    openApp: 'Open in the app',
    typeCode: 'Or enter this code under Registration:',
    expiredWhileOpen: 'Everything you typed is kept. You can send it without the invitation.',
    follow: 'If you gave an email, the answer comes there too.',
    unofficial: 'Unofficial app of the independent partner team {{team}}',
    missing: {
      title: 'Page not found',
      text: 'Check the link, or ask the person who sent it for a new one.',
    },
    deletion: {
      title: 'How to delete your data',
      inApp: {
        title: 'In the app',
        body: 'Open Profile and press “{{entry}}”. If you have an account, sign in first.',
      },
      byMail: {
        title: 'Without the app',
        body: 'Write to {{operatorEmail}} and give the phone number that you used. {{operatorName}} then erases what is held under it.',
      },
    },
  },
};

export const teamRefusals: Record<TeamRefusal, string> = {
  invitationExpired: 'Invitation expired',
  partnerIdMissing: 'Add your partner ID in Profile',
  ownSponsor: 'You cannot be in your own first line',
  alreadySponsored: 'You already have a sponsor. Remove them under First line, then try again.',
};
