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
    pinConfirmed: 'The pin is confirmed. Tap to move it',
    phone: 'Phone (optional)',
    hours: 'Opening hours (optional)',
    hoursHint: 'For example: Mon–Sat 10:00–20:00',
  },
  pin: {
    searching: 'Looking for the address',
    state: {
      exact: 'We found the address. Check that the pin stands at the entrance.',
      rough: 'This is only the area. Drag the map until the pin stands on the building.',
      chosen: 'Confirm if the pin stands on the right building.',
      notFound: 'We could not find this address. Drag the map to place the pin by hand.',
      unreachable: 'Address search did not answer. Drag the map to place the pin by hand.',
      tooFar: 'Zoom in closer, so that the pin is exact.',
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
    title: 'Office sent',
    text: 'Thank you for keeping the map up to date.',
    pending: 'For now only you see it, marked as pending.',
    check: 'Support checks the address and the pin.',
    publish: 'Once approved, it appears on everyone’s map.',
  },
  moderation: {
    shelf: 'What to show',
    shelves: { pending: 'Pending', centres: 'All centres', approved: 'Approved', rejected: 'Rejected' },
    clear: { title: 'All caught up', text: 'Offices that people suggest appear here by themselves.' },
    none: { title: 'No such offices', text: 'Offices move here once they are decided.' },
    review: 'Review',
    title: 'Suggested office',
    gone: { title: 'This office is gone', text: 'Its sender erased it, or its storage period has ended.' },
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
        text: 'The pin does not match the address. Check both and send the office again.',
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
      text: '{{name}} disappears from everyone’s map, and importing the company’s list will not bring it back.',
      action: 'Remove',
    },
    removed: 'Centre removed',
  },
};

export const officeRefusals: Record<OfficeRefusal, string> = {
  officeClosed: 'This office has already been decided or withdrawn.',
  centreRemoved: 'This centre has been removed from the map.',
};
