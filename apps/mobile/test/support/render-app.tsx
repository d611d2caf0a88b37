import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestServices, type TestServicesOptions } from './create-test-services';
import { setWindowSize, type WindowName } from './window-size';

export async function renderApp({
  windowName,
  ...options
}: TestServicesOptions & { windowName?: WindowName } = {}) {
  setWindowSize(windowName);
  const services = await createTestServices(options);
  const view = render(<App services={services} />);
  await act(async () => undefined);
  return { services, platformAdapters: services.platformAdapters, unmount: view.unmount };
}
