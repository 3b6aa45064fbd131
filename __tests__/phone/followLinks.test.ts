import { AppState, Linking } from 'react-native';

import { followLinks } from '../../src/navigation/followLinks';

function launchWith(url) {
  const handlers = {};
  const remember = (event, handler) => (handlers[event] = handler);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  jest.spyOn(Linking, 'addEventListener').mockImplementation(remember);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(remember);
  return {
    links: followLinks(),
    tap: (link) => handlers.url({ url: link }),
    leave: () => handlers.change('background'),
  };
}

test('the link that launched the app does not open again after a later unlock', async () => {
  const { links, leave } = launchWith('paperkin://expiring');
  expect(await links.getInitialURL()).toBe('paperkin://expiring');
  const lock = links.subscribe(jest.fn());

  leave();
  lock();

  expect(await links.getInitialURL()).toBeNull();
});

test('a link that arrives as the lock falls opens after the passcode screen', async () => {
  const { links, tap, leave } = launchWith(null);
  const navigate = jest.fn();
  const lock = links.subscribe(navigate);

  tap('paperkin://documents/7');
  lock();
  leave();

  expect(navigate).toHaveBeenCalledWith('paperkin://documents/7');
  expect(await links.getInitialURL()).toBe('paperkin://documents/7');
});
