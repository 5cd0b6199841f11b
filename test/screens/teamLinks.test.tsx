import { act } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { useInvitationLinks } from '@/hooks/team/useInvitationLinks';

import { renderScreen } from './support/renderScreen';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

function Listening() {
  useInvitationLinks();
  return null;
}

/** The native module keeps the last link until it is cleared, and also sends each new one as an event. */
function phoneLaunchedBy(launchLink: string | null) {
  let kept = launchLink;
  const listeners = new Set<Linking.URLListener>();
  jest.mocked(Linking.getLinkingURL).mockImplementation(() => kept);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => void (kept = null));
  jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as never;
  });
  return {
    mount: () => renderScreen(Listening, { routes: ['Invitation', 'Console'] }),
    receive: (url: string) => {
      kept = url;
      act(() => listeners.forEach((listener) => listener({ url })));
    },
  };
}

const opened = { name: 'Invitation', params: { code: 'K7MQ4XRT9W' } };

describe.each(['https://join.example/invite/K7MQ4XRT9W?lang=ru', 'zveno://invite/K7MQ4XRT9W'])(
  '%s',
  (link) => {
    test('opens the invitation at a cold start, and not again when the app is remounted', () => {
      const { mount } = phoneLaunchedBy(link);
      const first = mount();
      expect(first.currentRoute()).toMatchObject(opened);
      first.unmount();
      expect(mount().currentRoute()?.name).toBe('Tested');
    });

    test('opens the invitation in a running app', () => {
      const { mount, receive } = phoneLaunchedBy(null);
      const { currentRoute } = mount();
      receive(link);
      expect(currentRoute()).toMatchObject(opened);
    });
  },
);

test('no other link opens a screen', () => {
  const { mount, receive } = phoneLaunchedBy('zveno://Console');
  const { currentRoute } = mount();
  receive('https://join.example/Console');
  expect(currentRoute()?.name).toBe('Tested');
});
