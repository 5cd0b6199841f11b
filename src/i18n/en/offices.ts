import type { OfficeRefusal } from '@/domain/offices/contracts';

export const offices = {
  add: 'Add office',
  form: {
    intro: 'Support checks each office before it appears on everyone’s map.',
    name: 'Name',
    type: 'Type',
    address: 'Address',
    addressHint: 'Town, street, building and office number',
    pin: 'Place on the map',
    noPin: 'Set the pin',
    pinConfirmed: 'Pin confirmed. Tap to move it',
    phone: 'Phone (optional)',
    hours: 'Opening hours (optional)',
    hoursHint: 'For example: Mon–Sat 10:00–20:00',
  },
  pin: {
    searching: 'Looking for the address',
    state: {
      exact: 'We found the address. Check that the pin is at the entrance.',
      rough: 'We found only the area. Drag the map until the pin is on the building.',
      chosen: 'If the pin is on the right building, confirm it.',
      notFound: 'We could not find this address. Drag the map to place the pin by hand.',
      unreachable: 'Address search is not responding. Drag the map to place the pin by hand.',
      tooFar: 'Zoom in to place the pin precisely.',
    },
    noMap: 'Use your location if you are there now, or paste the coordinates from a maps app.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    here: 'My location',
    jump: 'Town or coordinates',
    coordinates: 'Coordinates',
    credit: 'Address search © OpenStreetMap contributors',
    confirm: 'Confirm the pin',
  },
  sent: {
    title: 'Office submitted',
    text: 'Thank you for keeping the map up to date.',
    pending: 'For now, only you can see it, marked as pending.',
    check: 'Support will check the address and the pin.',
    publish: 'Once approved, it will appear on everyone’s map.',
  },
  moderation: {
    shelf: 'What to show',
    shelves: { pending: 'Pending', centres: 'All centres', approved: 'Approved', rejected: 'Rejected' },
    clear: { title: 'All caught up', text: 'Offices that people suggest will appear here.' },
    none: { title: 'No such offices', text: 'Offices move here once they have been reviewed.' },
    review: 'Review',
    title: 'Suggested office',
    gone: {
      title: 'This office is no longer available',
      text: 'The submitter deleted it, or its retention period has ended.',
    },
    consent: 'Consent given · {{moment}}',
    closeBy: 'Centres within {{km}} km',
    nothingClose: 'There are none.',
    closeByUnknown: 'The centres have not loaded yet.',
    decide: { approved: 'Approve the office', rejected: 'Reject the office' },
    decided: { approved: 'The office is on the map', rejected: 'Office rejected' },
    ready: {
      twin: { label: 'Already there', text: 'This office is already on the map.' },
      unconfirmed: {
        label: 'Not confirmed',
        text: 'We could not confirm that there is an office at this address.',
      },
      misplaced: {
        label: 'Wrong pin',
        text: 'The pin does not match the address. Check both and submit the office again.',
      },
    },
  },
  editor: {
    add: 'Add a centre',
    centre: 'Edit the centre',
    office: 'Edit the office',
    saved: 'Saved',
    remove: 'Remove from the map',
    removeQuestion: {
      title: 'Remove this centre?',
      text: '{{name}} will disappear from everyone’s map, and importing the company’s list will not bring it back.',
      action: 'Remove',
    },
    removed: 'Centre removed',
  },
};

export const officeRefusals: Record<OfficeRefusal, string> = {
  officeClosed: 'This office has already been reviewed or withdrawn.',
  centreRemoved: 'This centre has been removed from the map.',
};
