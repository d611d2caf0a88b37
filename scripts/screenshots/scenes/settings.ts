import {
  acceptNextDialog,
  changeResponse,
  connectServers,
  createRequestScenes,
  enterDemo,
  failRequests,
  fill,
  press,
  restartApp,
  type Scenes,
  scrollToEnd,
} from '../steps';

const openServer = press('Settings', 'studio');
const openDevices = [openServer, press('Paired devices')];
const openRules = [openServer, press('Always-allow rules')];
const openPrices = [openServer, press('Model prices')];

export const SETTINGS_SCENES: Scenes = {
  settings: [enterDemo, press('Settings')],
  'settings-offline': [failRequests('rack', 'refused'), connectServers, press('Settings')],
  'app-lock': [connectServers, acceptNextDialog, press('Settings', 'App lock'), restartApp],

  server: [enterDemo, openServer],
  'server-end': [connectServers, openServer, scrollToEnd],
  'server-push-blocked': [
    changeResponse('getAutonomy', (policy) => ({ ...policy, pushAllowlist: ['demo-phone'] })),
    changeResponse('getPushStatus', (status) => ({
      ...status,
      iosTransport: 'apns' as const,
      registeredDeviceIds: ['demo-phone'],
      lastDelivery: { at: new Date().toISOString(), error: null },
    })),
    connectServers,
    openServer,
    scrollToEnd,
  ],
  'server-try-command': [
    enterDemo,
    openServer,
    press('Try a command'),
    fill('Command', 'git push --force'),
    press('Check'),
  ],
  'server-edit': [connectServers, openServer, press('Edit server')],
  'server-delete': [connectServers, openServer, press('Delete server')],
  'server-offline': [failRequests('studio', 'refused'), connectServers, openServer],
  ...createRequestScenes('server', 'getAutonomy', [openServer]),

  devices: [connectServers, ...openDevices],
  'devices-revoke': [connectServers, ...openDevices, press('Revoke Tablet')],
  ...createRequestScenes('devices', 'listDevices', openDevices),

  rules: [enterDemo, ...openRules],
  'rules-empty': [changeResponse('listAllowRules', () => []), connectServers, ...openRules],
  ...createRequestScenes('rules', 'listAllowRules', openRules),

  prices: [enterDemo, ...openPrices],
  'prices-edit': [enterDemo, ...openPrices, press('claude-opus')],
  ...createRequestScenes('prices', 'getUsage', openPrices),
};
