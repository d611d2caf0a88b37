import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestServices, type TestServicesOptions } from './create-test-services';

export async function renderApp(options: TestServicesOptions = {}) {
  const services = await createTestServices(options);
  const view = render(<App services={services} />);
  await act(async () => undefined);
  return { services, platformAdapters: services.platformAdapters, unmount: view.unmount };
}
