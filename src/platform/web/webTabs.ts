import type { Tabs } from '../Tabs';

export function createWebTabs(): Tabs {
  const channel = new BroadcastChannel('paperkin');
  return {
    exclusive: async (name, work) => navigator.locks.request(`paperkin/${name}`, work),
    announceChange: () => channel.postMessage('changed'),
    onChange(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
