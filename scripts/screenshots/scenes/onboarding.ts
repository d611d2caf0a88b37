import { failRequests, fill, openLink, press, type Scenes, scrollToEnd } from '../steps';

const fillServerForm = [
  press('Add server'),
  fill('Name', 'studio'),
  fill('Address', 'https://studio.example.test'),
];
const PAIRING_LINK =
  'pennant://pair?url=https://studio.example.test&code=abc&machineId=demo-studio&name=studio';

export const ONBOARDING_SCENES: Scenes = {
  welcome: [],
  setup: [press('Set up a server')],
  'setup-tunnel': [press('Set up a server', 'Tunnel'), scrollToEnd],
  'add-server': [press('Add server')],
  'add-server-invalid': [
    press('Add server', 'Add headers'),
    fill('Address', 'http://example.com'),
    press('Test'),
  ],
  'add-server-loading': [failRequests('all', 'unresponsive'), ...fillServerForm, press('Test')],
  'add-server-refused': [failRequests('all', 'refused'), ...fillServerForm, press('Test')],
  'add-server-unauthorized': [failRequests('getHealth', 'unauthorized'), ...fillServerForm, press('Test')],
  'add-server-pairing': [openLink(PAIRING_LINK)],
  'add-server-discard': [...fillServerForm, press('Back')],
};
