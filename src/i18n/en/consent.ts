/** A change to the meaning of `text` needs a new CONSENT_VERSION. */
export const consent = {
  title: 'Consent',
  heading: 'Consent to the processing of personal data',
  version: 'Version {{version}}',
  read: 'Read the consent text',
  statement: {
    register:
      'I agree that the team’s support may process my name and contact details to handle this request.',
    selfLink: 'I agree that the team’s support may process my name and contact details to send me the link.',
    firstLine:
      'I confirm that the candidate has read the consent text and agrees that the team’s support may process their name and contact details.',
    office:
      'I agree that the team’s support may process my data to check this office and show it on the map.',
    signIn: 'I agree that the team’s support may process my phone number and profile to run my account.',
  },
  notice: {
    supportCall:
      'By calling, you consent to the team’s support processing your phone number and what you tell them, in order to help you.',
    supportChat:
      'By writing, you consent to the team’s support processing your messages and the personal data in them, in order to help you.',
  },
  agree: { supportCall: 'Agree and call', supportChat: 'Agree and write' },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  text: {
    who: {
      title: 'Who processes your data',
      body: '{{operatorName}}, {{operatorAddress}}, which runs support for the independent partner team “{{name}}”. The team is not the company, and this app is not the company’s.',
    },
    what: {
      title: 'Which data',
      body: 'What you enter: your name, phone, email, country, city, partner or sponsor ID, the offices you suggest, your messages and what you say in a call. Also a random identifier of this installation, your language and the time of each consent. Your location is not sent to the team, unless you use it as the pin of an office.',
    },
    why: {
      title: 'Why',
      body: 'To register you with the company or send you a registration link, to answer your questions, to run your account and the team tools, to check suggested offices, and to limit abuse. For this the data is collected, stored, used, passed on as stated below, and deleted.',
    },
    others: {
      title: 'Who else sees it',
      body: 'The company gets the data of a registration request. The partner who invited you sees your name and your request’s status. Members of a business chat see your name and your messages there. The data is stored in Google’s Firebase, on servers outside Russia. Codes and answers reach you through an SMS carrier and a mail service.',
    },
    howLong: {
      title: 'For how long',
      body: 'A request is deleted {{period}} after it is decided or withdrawn. An account and its messages are kept until you delete them. The record of when you agreed and withdrew is kept until you delete your data.',
    },
    withdraw: {
      title: 'How to withdraw',
      body: 'At any time: open Profile, then Consent, and press “Withdraw consent”, or write to {{operatorEmail}}. Your pending requests are then withdrawn, and their personal data and your support chat are erased.',
    },
  },
};
